import { TIERS } from '@pinnie/rules/awards';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Badge, IconButton, Stack, Table, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { sizes, space } from '../../../theme/theme';
import AchievementBadge from './AchievementBadge';

export const AchievementCell = ({ achievement, caption }) => (
  <>
    <AchievementBadge icon={achievement.icon} tier={achievement.tier} size={36} />
    <Stack gap="none" grow style={styles.text}>
      <Text variant="strong">{achievement.title}</Text>
      <Text variant="caption" tone="muted">
        {caption}
      </Text>
    </Stack>
  </>
);

/** With `onEdit`, each row has an Edit button. */
const AchievementTable = ({ achievements, onEdit }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const columns = [
    {
      key: 'title',
      title: t('awards.achievement'),
      sortBy: row => row.title.toLowerCase(),
      render: row => <AchievementCell achievement={row} caption={row.requirement} />,
    },
    {
      key: 'category',
      title: t('awards.admin.category'),
      width: 160,
      wideOnly: true,
      render: row => t(`awards.categories.${row.isSecret ? 'secret' : row.category}`),
    },
    {
      key: 'tier',
      title: t('awards.editor.tier'),
      width: 100,
      wideOnly: true,
      sortBy: row => TIERS.indexOf(row.tier),
      render: row => <Badge tone={row.tier} label={t(`awards.tiers.${row.tier}`)} />,
    },
    {
      key: 'holderCount',
      title: t('awards.admin.holders'),
      width: 76,
      align: 'right',
      sortBy: row => row.holderCount,
      render: row => format.number(row.holderCount),
    },
    {
      key: 'holderShare',
      title: t('awards.admin.holderShare'),
      width: 120,
      align: 'right',
      wideOnly: true,
      render: row => format.percent(row.holderShare, 1),
    },
    onEdit && {
      key: 'edit',
      title: t('common.edit'),
      width: sizes.touch + space.md,
      align: 'center',
      render: row => (
        <IconButton
          icon="pencil-outline"
          tone="muted"
          label={`${t('common.edit')}: ${row.title}`}
          onPress={() => onEdit(row)}
        />
      ),
    },
  ];
  return <Table label={t('common.menu.achievements')} columns={columns} rows={achievements} keyOf={row => row.code} />;
};

const styles = StyleSheet.create({ text: { paddingVertical: space.sm } });

export default AchievementTable;
