import { t } from 'i18next';
import { formatHeadline, getResultValues } from '../stories/recapText';

function formatUnlock({ achievement, holders, hasMoreHolders }) {
  const [first, second] = holders.map(holder => holder.displayName);
  const values = { first, second, title: achievement.title, otherCount: holders.length - 1 };
  if (hasMoreHolders) return t('feed.unlocked.many', values);
  if (holders.length > 2) return t('feed.unlocked.several', values);
  return t(second ? 'feed.unlocked.pair' : 'feed.unlocked.single', values);
}

export function formatEvent(event) {
  const { kind, game, winStreak } = event;
  if (kind === 'unlock') return formatUnlock(event);
  if (kind === 'title') return t('feed.title', getResultValues(game));
  if (kind === 'streak') return t('feed.streak', { ...getResultValues(game), winStreak });
  return formatHeadline(game, { isUpset: kind === 'upset' });
}

/** The line under an event's headline. It gives the score when the headline does not. */
export function formatEventDetail({ kind, game, achievement }) {
  if (kind === 'unlock') return achievement.description ?? t('feed.secret');
  if (game.status === 'forfeit') return t('feed.wonByForfeit');
  if (kind === 'result' || kind === 'upset') return game.leagueName;
  return t(kind === 'title' ? 'feed.titleDetail' : 'feed.streakDetail', getResultValues(game));
}
