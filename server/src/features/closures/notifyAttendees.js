import { dayOf } from '@pinnie/rules/time';
import sortBy from 'lodash/sortBy.js';
import uniq from 'lodash/uniq.js';
import { formatSession } from '../fitness/notices.js';
import { describeGame, gamesByPlayer } from '../games/tellPlayers.js';
import { notify } from '../notices/notify.js';

const MAX_EVENTS_LISTED = 4;

/** Maps each user id to that user's events, in time order. Every game and class needs its new `status`. */
export async function groupEventsByUser(ctx, games, classes) {
  const eventsByUser = await gamesByPlayer(
    ctx,
    games.map(game => ({ ...game, type: 'game' })),
  );
  for (const fitnessClass of classes) {
    for (const userId of fitnessClass.userIds) {
      eventsByUser.set(userId, [...(eventsByUser.get(userId) ?? []), { ...fitnessClass, type: 'class' }]);
    }
  }
  return new Map([...eventsByUser].map(([userId, events]) => [userId, sortBy(events, 'startsAt')]));
}

function formatEvent(event, reader, { withStatus }) {
  const text = event.type === 'game' ? describeGame(event, reader) : formatSession(event, reader);
  return withStatus ? `${reader.t(`closures.status.${event.status}`)}: ${text}` : text;
}

function getLink(events, zone) {
  const games = events.filter(event => event.type === 'game');
  if (!games.length) return `/fitness?date=${dayOf(events[0].startsAt, zone)}`;
  return events.length === 1 ? `/games/${games[0].id}` : '/play';
}

function formatMessage(events, reader, { mixedTitleKey, reason }) {
  const titleKeys = uniq(events.map(({ type, status }) => `closures.title.${type}.${status}`));
  const isMixed = titleKeys.length > 1;
  const lines = events.slice(0, MAX_EVENTS_LISTED).map(event => formatEvent(event, reader, { withStatus: isMixed }));
  if (events.length > lines.length) lines.push(reader.t('closures.andMore', { count: events.length - lines.length }));
  return {
    title: reader.t(isMixed ? mixedTitleKey : titleKeys[0], { count: events.length }),
    body: [reason, ...lines].filter(Boolean).join('\n'),
  };
}

/** Sends one message to each user in `games` or `classes`. `mixedTitleKey` titles a message whose events differ. */
export async function notifyAttendees(ctx, { kind, games, classes, ...wording }) {
  const eventsByUser = await groupEventsByUser(ctx, games, classes);
  const userIds = [...eventsByUser.keys()];
  ctx.changedFor(userIds, 'myGames');
  return notify(ctx, {
    kind,
    userIds,
    text(reader) {
      const events = eventsByUser.get(reader.id);
      return { ...formatMessage(events, reader, wording), link: getLink(events, ctx.school.timezone) };
    },
  });
}
