import { PINNIE_COLORS } from '@pinnie/rules/teams';
import { useTranslation } from 'react-i18next';
import { Badge, Icon, ListRow, Pinnie } from '../../../components';

const SchoolRow = ({ school, isCurrent, onPress }) => {
  const { t } = useTranslation();
  const color = PINNIE_COLORS[school.name.length % PINNIE_COLORS.length];
  return (
    <ListRow
      start={<Pinnie name={school.name} color={color} size={34} />}
      title={school.name}
      subtitle={school.isOpen ? t('schools.open') : school.domains.map(domain => `@${domain}`).join(', ')}
      end={isCurrent ? <Badge label={t('schools.current')} /> : <Icon name="chevron-right" tone="muted" />}
      onPress={isCurrent ? undefined : onPress}
    />
  );
};

export default SchoolRow;
