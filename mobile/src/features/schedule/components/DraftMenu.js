import sortBy from 'lodash/sortBy';
import { useTranslation } from 'react-i18next';
import { Icon, List, ListRow, confirm } from '../../../components';
import { useLayout } from '../../../theme/useLayout';
import { usePrintSchedule } from '../../imports/usePrintSchedule';
import { attachTeams, getDivisionLabel } from '../labels';
import { useDraftWrites } from '../scheduleApi';

const MenuRow = ({ icon, tone = 'muted', ...props }) => <ListRow start={<Icon name={icon} tone={tone} />} {...props} />;

const DraftMenu = ({ editor: { draft, board }, title, onPlan, onAddGame, onShowPublished, onFinish }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const { discardDraft } = useDraftWrites(draft);
  const printSchedule = usePrintSchedule();

  function printDraft() {
    const games = sortBy(
      board.games.filter(game => !game.isPublished),
      ['start', 'venue'],
    ).map(game => ({
      ...attachTeams(board, game),
      divisionName: getDivisionLabel(board.divisionsById[game.divisionId], board.divisions),
    }));
    return printSchedule(`${title} · ${t('schedule.draft')}`, games);
  }

  async function confirmDiscard() {
    const body = t('schedule.discardBody', { count: draft.games.length });
    if (!(await confirm({ title: t('schedule.discardTitle'), body, action: t('common.discard'), isDestructive: true })))
      return;
    onFinish();
    await discardDraft();
  }

  return (
    <List>
      <MenuRow icon="tune-variant" title={t('schedule.changeSettings')} onPress={onPlan} />
      <MenuRow icon="calendar-check" title={t('schedule.showPublished')} onPress={onShowPublished} />
      <MenuRow icon="plus" title={t('schedule.addGame')} onPress={onAddGame} />
      {!isWide && <MenuRow icon="file-upload-outline" title={t('schedule.import')} to="/admin/schedule/import" />}
      <MenuRow icon="printer-outline" title={t('schedule.printDraft')} onPress={printDraft} />
      <MenuRow icon="delete-outline" tone="loss" title={t('schedule.discard')} onPress={confirmDiscard} />
    </List>
  );
};

export default DraftMenu;
