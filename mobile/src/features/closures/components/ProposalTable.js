import { useTranslation } from 'react-i18next';
import { IconButton, Stack, Table, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { sizes } from '../../../theme/theme';
import { useLayout } from '../../../theme/useLayout';
import { formatMatchup } from '../../games/gameText';
import { formatSlot } from '../formatClosure';

const ProposalTable = ({ proposals, excludedIds, onToggle }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { isWide } = useLayout();
  const isSelected = proposal => !excludedIds.includes(proposal.game.id);

  const renderCheckbox = proposal => (
    <IconButton
      role="checkbox"
      aria-checked={isSelected(proposal)}
      icon={isSelected(proposal) ? 'checkbox-marked' : 'checkbox-blank-outline'}
      tone={isSelected(proposal) ? 'accent' : 'muted'}
      label={formatMatchup(proposal.game)}
      onPress={() => onToggle(proposal.game.id)}
    />
  );
  const renderSlot = proposal => (
    <Text variant={isWide ? 'strong' : 'label'} tone={isSelected(proposal) ? 'accent' : 'muted'}>
      {isSelected(proposal) ? formatSlot(proposal, format) : t('closures.makeUps.staysPostponed')}
    </Text>
  );
  const renderGame = proposal => (
    <Stack gap="none" grow>
      <Text variant="strong" lines={2}>
        {formatMatchup(proposal.game)}
      </Text>
      {isWide ? (
        <Text variant="caption" tone="muted" lines={1}>
          {t('closures.makeUps.original', {
            league: proposal.game.leagueName,
            when: format.when(proposal.game.startsAt),
          })}
        </Text>
      ) : (
        renderSlot(proposal)
      )}
    </Stack>
  );

  const columns = [
    { key: 'selected', title: t('closures.makeUps.use'), width: sizes.touch, align: 'center', render: renderCheckbox },
    { key: 'game', title: t('closures.makeUps.game'), render: renderGame },
    { key: 'slot', title: t('closures.makeUps.newTime'), wideOnly: true, render: renderSlot },
  ];
  return <Table label={t('closures.makeUps.title')} columns={columns} rows={proposals} keyOf={({ game }) => game.id} />;
};

export default ProposalTable;
