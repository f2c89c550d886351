import uniq from 'lodash/uniq.js';
import { addDays } from '../time/index.js';
import { listTeamIds } from '../games/index.js';
import { planDraft } from './planDraft.js';

const EXTRA_WEEKS = [1, 2, 3, 4, 6, 8];
export const MAX_EXTRA_WEEKS = Math.max(...EXTRA_WEEKS);

const EXTRA_VENUE = { name: '\0extra', hours: [], closedDates: [] };
// Monday to Thursday are the likeliest nights to add, and Saturday the least likely.
const WEEKDAY_PREFERENCE = [1, 2, 3, 4, 0, 5, 6];

const listUnplaced = games => games.filter(game => !game.startsAt);

const subtractHour = clock => `${String(Math.max(0, Number(clock.slice(0, 2)) - 1)).padStart(2, '0')}${clock.slice(2)}`;

/**
 * Finds what would make room for the unplaced `games`, by planning again with one change at a time. A remedy has a
 * `kind` and the `gainedCount` of games that it would place. One with a `settings` patch can be applied directly.
 */
export function findRemedies(context, settings, games, options) {
  const unplacedGames = listUnplaced(games);
  if (!unplacedGames.length) return [];
  const pinnedGames = games.filter(game => game.isPinned);
  const countGained = (settingsPatch, contextPatch) => {
    const trial = planDraft({ ...context, ...contextPatch }, { ...settings, ...settingsPatch }, pinnedGames, {
      ...options,
      effort: 'quick',
    });
    return unplacedGames.length - listUnplaced(trial).length;
  };
  const trySettings = (kind, patch) => ({ kind, settings: patch, gainedCount: countGained(patch) });

  let laterEnd = { gainedCount: 0 };
  for (const weeks of EXTRA_WEEKS) {
    const remedy = trySettings('laterEnd', {
      lastDate: addDays(settings.lastDate, 7 * weeks),
      keepsLeagueDates: false,
    });
    if (remedy.gainedCount > laterEnd.gainedCount) laterEnd = remedy;
    if (remedy.gainedCount === unplacedGames.length) break;
  }

  const weekday = WEEKDAY_PREFERENCE.find(candidate => !settings.weekdays.includes(candidate));
  const unplacedTeamIds = uniq(unplacedGames.flatMap(listTeamIds));
  const blockingTeams = context.teams.filter(team => team.blockedTimes.length && unplacedTeamIds.includes(team.id));
  const unblockedTeams = context.teams.map(team =>
    blockingTeams.includes(team) ? { ...team, blockedTimes: [] } : team,
  );
  const addExtraVenue = holder => ({ ...holder, venues: [...holder.venues, EXTRA_VENUE.name] });
  const extraVenueSettings = { ...addExtraVenue(settings), leagueVenues: settings.leagueVenues.map(addExtraVenue) };

  const remedies = [
    laterEnd,
    trySettings('earlierStart', { fromTime: subtractHour(settings.fromTime) }),
    weekday !== undefined && trySettings('extraNight', { weekdays: [...settings.weekdays, weekday] }),
    { kind: 'extraVenue', gainedCount: countGained(extraVenueSettings, { venues: [...context.venues, EXTRA_VENUE] }) },
    blockingTeams.length > 0 && {
      kind: 'fewerBlockedTimes',
      teamIds: blockingTeams.map(team => team.id),
      gainedCount: countGained({}, { teams: unblockedTeams }),
    },
  ];
  return remedies.filter(remedy => remedy && remedy.gainedCount > 0).sort((a, b) => b.gainedCount - a.gainedCount);
}
