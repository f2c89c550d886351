import { Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

const SignedPoints = ({ points, tone = points < 0 ? 'loss' : 'accent' }) => {
  const format = useFormat();
  return (
    <Text variant="lead" tone={tone}>
      {format.signed(points)}
    </Text>
  );
};

export default SignedPoints;
