import { dayOf } from '@pinnie/rules/time';
import sortBy from 'lodash/sortBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner, Button, Stack } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { useNow } from '../../../utils/useNow';
import { STATUS_TONES } from '../../games/components/GameStatusBadge';
import { useSports } from '../../sports/sportsApi';

const COLLAPSED_COUNT = 3;
const STATUS_ICONS = { cancelled: 'calendar-remove', postponed: 'calendar-clock', forfeit: 'flag-variant' };

/** One banner for each called-off game or class of the user. Future events come first. */
const CalledOffBanners = ({ play }) => {
  const { t } = useTranslation();
  const format = useFormat();
  const sports = useSports();
  const now = useNow();
  const [isExpanded, setExpanded] = useState(false);

  const games = play.calledOffGames.map(game => ({
    ...game,
    title: sports.get(game.sport).name,
    path: `/games/${game.id}`,
  }));
  const classes = play.cancelledClasses.map(fitnessClass => ({
    ...fitnessClass,
    status: 'cancelled',
    path: `/fitness?date=${dayOf(fitnessClass.startsAt, format.zone)}`,
  }));
  const events = sortBy(
    [...games, ...classes],
    [event => new Date(event.endsAt) < now, event => new Date(event.startsAt)],
  );
  if (!events.length) return null;
  const visibleEvents = isExpanded ? events : events.slice(0, COLLAPSED_COUNT);
  const hiddenCount = events.length - visibleEvents.length;

  return (
    <Stack gap="sm">
      {visibleEvents.map(event => (
        <Banner
          key={event.id}
          tone={STATUS_TONES[event.status]}
          icon={STATUS_ICONS[event.status]}
          title={t(`play.calledOff.${event.status}`, { name: event.title })}
          body={[format.when(event.startsAt), event.statusReason].filter(Boolean).join(' · ')}
          to={event.path}
        />
      ))}
      {hiddenCount > 0 && (
        <Button
          kind="danger"
          label={t('play.moreCalledOff', { count: hiddenCount })}
          onPress={() => setExpanded(true)}
        />
      )}
    </Stack>
  );
};

export default CalledOffBanners;
