import { SIDES } from '@pinnie/rules/games';
import times from 'lodash/times';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { printDocument } from '../../services/print';
import { formatMatchup, getVenueName } from '../games/gameText';
import { useSports } from '../sports/sportsApi';
import { listTeamPlayers } from './scoresheetWrites';

const BLANK_ROW_COUNT = 2;

// Captains sign the paper, so it never says why a player is not cleared.
function createRosterTable(t, scoresheet, sport, side) {
  const header = [
    t('scoring.print.present'),
    '#',
    t('scoring.print.player'),
    t('scoring.cleared'),
    ...sport.stats.map(stat => stat.short),
  ];
  const playerRows = listTeamPlayers(scoresheet, side).map(player => [
    player.checkedIn ? 'X' : '',
    player.jerseyNumber,
    player.displayName,
    t(player.isCleared ? 'common.yes' : 'common.no'),
    ...sport.stats.map(stat => player.values[stat.key]),
  ]);
  const blankRows = times(BLANK_ROW_COUNT, () => header.map(() => ''));
  return { caption: scoresheet[side].name, header, rows: [...playerRows, ...blankRows] };
}

const createResultTable = (t, scoresheet) => ({
  caption: t('scoring.print.result'),
  header: [t('scoring.print.team'), t('scoring.print.score'), t('scoring.print.rating'), t('scoring.print.signature')],
  rows: SIDES.map(side => [scoresheet[side].name, scoresheet[`${side}Score`], scoresheet[`${side}Rating`], '']),
});

/** Returns `printScoresheets(scoresheets)`, which prints each on a page of its own. Both teams must be known. */
export function usePrintScoresheets() {
  const { t } = useTranslation();
  const format = useFormat();
  const sports = useSports();

  const createPage = scoresheet => ({
    heading: formatMatchup(scoresheet),
    note: [
      scoresheet.leagueName,
      format.fullDate(scoresheet.startsAt),
      format.time(scoresheet.startsAt),
      getVenueName(scoresheet),
    ].join(' · '),
    tables: [
      ...SIDES.map(side => createRosterTable(t, scoresheet, sports.get(scoresheet.sport), side)),
      createResultTable(t, scoresheet),
    ],
  });

  return scoresheets => printDocument({ title: t('scoring.print.title'), pages: scoresheets.map(createPage) });
}
