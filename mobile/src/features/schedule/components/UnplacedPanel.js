import { useTranslation } from 'react-i18next';
import { Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { formatMatchup } from '../../games/gameText';
import { attachTeams, getDivisionLabel } from '../labels';
import { useDraftWrites } from '../scheduleApi';
import Panel, { PanelRows } from './Panel';

const MAX_NAMED_TEAMS = 3;

/** The games without a slot, and the changes that would make room for them. */
const UnplacedPanel = ({ editor, onPlan }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const { draft, board } = editor;
  const { generateDraft } = useDraftWrites(draft);
  const games = board.draftGames.filter(game => !game.startsAt);
  if (!games.length) return null;

  function getRemedyAction({ settings, teamIds }) {
    if (settings) return { onPress: () => generateDraft({ ...draft.settings, ...settings }) };
    return teamIds ? { to: `/teams/${teamIds[0]}` } : { onPress: onPlan };
  }

  const describeRemedy = ({ kind, settings, teamIds = [] }) => {
    const { lastDate, fromTime, weekdays } = { ...draft.settings, ...settings };
    const names = teamIds.slice(0, MAX_NAMED_TEAMS).map(id => board.teamsById[id]?.name);
    return t(`schedule.remedies.${kind}`, {
      date: format.shortDate(lastDate),
      time: format.clock(fromTime),
      weekday: t(`venues.everyWeekday.${weekdays.at(-1)}`),
      teams: names.join(', ') + (teamIds.length > MAX_NAMED_TEAMS ? '…' : ''),
    });
  };

  const remedyRows = draft.remedies.map(remedy => ({
    key: remedy.kind,
    title: describeRemedy(remedy),
    subtitle: t('schedule.remedyGain', { count: remedy.gainedCount }),
    ...getRemedyAction(remedy),
  }));
  const gameRows = games.map(game => ({
    key: game.id,
    title: formatMatchup(attachTeams(board, game)),
    subtitle: getDivisionLabel(board.divisionsById[game.divisionId], board.divisions),
    onPress: () => editor.selectGameId(game.id),
  }));
  const settingsRow = {
    key: 'settings',
    title: t('schedule.changeSettings'),
    subtitle: t('schedule.noSlotsBody'),
    onPress: onPlan,
  };
  // Without remedies, an edited draft's unplaced games are ones that staff took out.
  const lacksRoom = remedyRows.length > 0 || !editor.canUndo;

  return (
    <Panel stripe="attention" title={t('schedule.unplacedCount', { count: games.length })}>
      <PanelRows rows={gameRows} />
      {lacksRoom && (
        <>
          <Text variant="badge" tone="attention">
            {t('schedule.makeRoom')}
          </Text>
          <PanelRows rows={remedyRows.length ? remedyRows : [settingsRow]} />
        </>
      )}
    </Panel>
  );
};

export default UnplacedPanel;
