import { getVenueName } from '../games/gameText';

function formatHours({ fromTime, toTime }, t, format) {
  if (fromTime && toTime) return `${format.clock(fromTime)} – ${format.clock(toTime)}`;
  if (fromTime) return t('closures.fromTime', { time: format.clock(fromTime) });
  return toTime ? t('closures.untilTime', { time: format.clock(toTime) }) : t('closures.allDay');
}

export const formatClosureScope = (closure, t, format) =>
  [
    format.date(closure.date),
    formatHours(closure, t, format),
    closure.venues?.join(', ') || t('closures.allVenues'),
  ].join(' · ');

export const formatClosureCounts = ({ gameCount, classCount, recipientCount }, t) =>
  [
    t('closures.gameCount', { count: gameCount }),
    classCount > 0 && t('closures.classCount', { count: classCount }),
    t('closures.personCount', { count: recipientCount }),
  ]
    .filter(Boolean)
    .join(' · ');

export const formatSlot = (event, format) => `${format.when(event.startsAt)} · ${getVenueName(event)}`;
