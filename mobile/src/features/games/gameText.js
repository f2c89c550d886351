import { otherSide, winnerSide } from '@pinnie/rules/games';
import { t } from 'i18next';

export const getTeamName = (game, side) => game[side]?.name ?? t('rules.games.undecided');
export const getVenueName = game => game.venue || t('rules.games.unannounced');

export const formatMatchup = game =>
  t('games.matchup', { home: getTeamName(game, 'home'), away: getTeamName(game, 'away') });

/** Returns the result as a sentence, or null for a game that is not finished. */
export function formatResult(game) {
  const side = winnerSide(game);
  const names = side && { winner: getTeamName(game, side), loser: getTeamName(game, otherSide(side)) };
  if (game.status === 'forfeit') return side ? t('games.result.forfeit', names) : t('games.result.doubleForfeit');
  if (game.status !== 'final') return null;
  const margin = Math.abs(game.homeScore - game.awayScore);
  return side ? t('games.result.win', { ...names, margin }) : t('games.result.tie');
}

/** Returns the non-zero stats in `values`, such as "9 pts · 2 ast". */
export const formatStatLine = (sport, values) =>
  sport.stats
    .filter(stat => values?.[stat.key] > 0)
    .map(stat => `${values[stat.key]}\u00a0${stat.short.toLowerCase()}`)
    .join(' · ');
