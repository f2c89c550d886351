import { MIN_WIN_STREAK } from '@pinnie/rules/feed';
import { otherSide, sideOf, winnerSide } from '@pinnie/rules/games';
import { classifyMargin, selectHighlights } from '@pinnie/rules/stories';
import { t } from 'i18next';
import { getTeamName } from '../games/gameText';

/** The interpolation values of a sentence about a finished game. In a tie, `winner` is the home team. */
export function getResultValues(game) {
  const side = winnerSide(game) ?? 'home';
  return {
    winner: getTeamName(game, side),
    loser: getTeamName(game, otherSide(side)),
    score: `${game[`${side}Score`]}–${game[`${otherSide(side)}Score`]}`,
    league: game.leagueName,
  };
}

export const formatHeadline = (game, { isUpset }) =>
  t(`stories.headlines.${isUpset ? 'upset' : classifyMargin(game)}`, getResultValues(game));

/** The best one or two stats in `values` as words, such as "2 goals and 1 assist". Undefined when there are none. */
export function formatHighlights(sport, values) {
  const [first, second] = selectHighlights(sport, values).map(({ stat, value }) =>
    sport.isOwn
      ? t('stories.customStat', { value, name: stat.name })
      : t(`stories.stats.${stat.key}`, { count: value }),
  );
  return second ? t('stories.statPair', { first, second }) : first;
}

/** The recap's paragraph: each team's top performer, winner first, then what the result means. It may be empty. */
export function formatRecap(game, sport, { topPerformers, winStreak }) {
  const firstSide = winnerSide(game) ?? 'home';
  const performances = [firstSide, otherSide(firstSide)]
    .flatMap(side => topPerformers.filter(player => sideOf(game, player.teamId) === side))
    .map(player => ({
      name: player.displayName,
      team: getTeamName(game, sideOf(game, player.teamId)),
      stats: formatHighlights(sport, player.values),
    }))
    .filter(performance => performance.stats);

  const sentences = performances.map((values, index) =>
    t(index === 0 ? 'stories.firstPerformance' : 'stories.secondPerformance', values),
  );
  const result = getResultValues(game);
  if (winStreak >= MIN_WIN_STREAK) sentences.push(t('stories.winStreak', { ...result, winStreak }));
  if (game.isChampionship) sentences.push(t('stories.title', result));
  return sentences.join(' ');
}
