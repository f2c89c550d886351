import { countTeams, isRegistrationOpen } from '@pinnie/rules/leagues';
import sumBy from 'lodash/sumBy';
import { formatWeekdays } from '../venues/venueText';

export const countVacancies = league => sumBy(league.divisions, 'maxTeams') - countTeams(league);

export const describeSize = (league, t) =>
  `${league.season} · ${t('leagues.teamCount', { count: countTeams(league) })}`;

export function describePlayingDates({ firstDate, lastDate }, t, format) {
  if (firstDate && lastDate)
    return t('leagues.range', { from: format.shortDate(firstDate), to: format.shortDate(lastDate) });
  if (firstDate) return t('leagues.rangeFrom', { from: format.shortDate(firstDate) });
  return lastDate && t('leagues.rangeTo', { to: format.shortDate(lastDate) });
}

export function describeRegistration(league, now, t, format) {
  if (isRegistrationOpen(league, now)) return t('leagues.registerBy', { date: format.date(league.regCloses) });
  if (league.status === 'draft') return t('leagues.notOpened');
  if (league.status !== 'complete' && now < new Date(league.regOpens))
    return t('leagues.opensOn', { date: format.date(league.regOpens) });
  return t('leagues.registrationClosed');
}

function describeHours({ fromTime, toTime }, t, format) {
  if (fromTime && toTime) return t('leagues.range', { from: format.clock(fromTime), to: format.clock(toTime) });
  if (fromTime) return t('leagues.rangeFrom', { from: format.clock(fromTime) });
  return toTime && t('leagues.rangeTo', { to: format.clock(toTime) });
}

export const describeNights = (division, t, format) =>
  [formatWeekdays(division.nights, format), describeHours(division, t, format)].filter(Boolean).join(' · ');

export function describePlayoffs(league, t, format) {
  const { playoffTeams, playoffMinSportsmanship, playoffMaxForfeits } = league;
  const sentences = [
    playoffTeams && t('leagues.playoffCut', { count: playoffTeams }),
    playoffMinSportsmanship && t('leagues.playoffRating', { rating: format.number(playoffMinSportsmanship, 2) }),
    playoffMaxForfeits != null && t('leagues.playoffForfeits', { count: playoffMaxForfeits + 1 }),
  ];
  return sentences.filter(Boolean).join(' ');
}
