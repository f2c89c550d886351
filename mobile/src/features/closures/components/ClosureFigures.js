import { useTranslation } from 'react-i18next';
import { Grid, StatTile } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';

const ClosureFigures = ({ counts }) => {
  const { t } = useTranslation();
  const format = useFormat();
  return (
    <Grid columns={3}>
      <StatTile label={t('closures.games')} value={format.number(counts.gameCount)} />
      <StatTile label={t('closures.classes')} value={format.number(counts.classCount)} />
      <StatTile label={t('closures.people')} value={format.number(counts.recipientCount)} />
    </Grid>
  );
};

export default ClosureFigures;
