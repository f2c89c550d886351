import { dayOf } from '@pinnie/rules/time';
import groupBy from 'lodash/groupBy';
import { useTranslation } from 'react-i18next';
import { useFormat } from '../../i18n/useFormat';
import { printDocument } from '../../services/print';
import { getTeamName, getVenueName } from '../games/gameText';

const COLUMNS = ['time', 'venue', 'home', 'away', 'division', 'score'];

/** Returns `printSchedule(title, games)`. The games are in order of time, and each has a `divisionName`. */
export function usePrintSchedule() {
  const { t } = useTranslation();
  const format = useFormat();

  function formatOutcome({ status = 'scheduled', homeScore, awayScore }) {
    if (status === 'scheduled') return '';
    return status === 'final' ? `${homeScore}–${awayScore}` : t(`rules.games.status.${status}`);
  }

  const createTable = ([date, games]) => ({
    caption: format.longDate(date),
    header: COLUMNS.map(column => t(`rules.imports.fields.${column}`)),
    rows: games.map(game => [
      format.time(game.startsAt),
      getVenueName(game),
      getTeamName(game, 'home'),
      getTeamName(game, 'away'),
      game.divisionName,
      formatOutcome(game),
    ]),
  });

  return (title, games) => {
    const tables = Object.entries(groupBy(games, game => dayOf(game.startsAt, format.zone))).map(createTable);
    const note = t('imports.printedOn', { date: format.fullDate(Date.now()) });
    return printDocument({ title, pages: [{ heading: title, note, tables }] });
  };
}
