import { useTranslation } from 'react-i18next';
import { useList } from '../../../api';
import { SelectField } from '../../../components';

const GroupField = props => {
  const { t } = useTranslation();
  const groups = useList('/groups', { topics: ['groups'] });
  const options = groups.items.map(group => ({ value: group.id, label: group.name }));
  return <SelectField label={t('teams.group')} options={options} {...props} />;
};

export default GroupField;
