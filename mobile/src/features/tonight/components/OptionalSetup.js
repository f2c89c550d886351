import { useTranslation } from 'react-i18next';
import { IconDisc, List, ListRow, Section } from '../../../components';

const LINKS = [
  { key: 'import', icon: 'file-table', path: '/admin/schedule/import' },
  { key: 'staff', icon: 'badge-account', path: '/admin/staff' },
  { key: 'waiver', icon: 'file-sign', path: '/admin/waiver' },
  { key: 'fitness', icon: 'dumbbell', path: '/admin/fitness' },
];

const OptionalSetup = () => {
  const { t } = useTranslation();
  return (
    <Section title={t('tonight.optional.title')}>
      <List>
        {LINKS.map(({ key, icon, path }) => (
          <ListRow
            key={key}
            start={<IconDisc icon={icon} tone="info" />}
            title={t(`tonight.optional.${key}`)}
            to={path}
          />
        ))}
      </List>
    </Section>
  );
};

export default OptionalSetup;
