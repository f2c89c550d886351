import { randomUUID } from 'node:crypto';
import { INVITE_ALPHABET, INVITE_LENGTH, PINNIE_COLORS } from '@pinnie/rules/teams';
import { fold } from '@pinnie/rules/text';
import { addDays, atLocal, clockOf } from '@pinnie/rules/time';
import omit from 'lodash/omit.js';
import range from 'lodash/range.js';
import { slotColumns } from '../../server/src/features/games/slots.js';
import { refreshStandings } from '../../server/src/features/standings/refreshStandings.js';
import { insertMany } from '../../server/src/platform/database.js';
import { teamNamesFor } from './names.js';
import { seasonOf } from './plans.js';

const FIRST_TEAM_COLORS = { soccer: 'green', volleyball: 'purple', hockey: 'blue', dodgeball: 'red' };

function leagueRow({ school, today }, plan) {
  const firstDate = addDays(today, plan.night - 7 * plan.weeksAgo);
  const at = (days, clock) => atLocal(addDays(firstDate, days), clock, school.timezone);
  return {
    id: randomUUID(),
    schoolId: school.id,
    name: plan.name,
    sport: plan.sport,
    season: seasonOf(plan.weeksAgo > 9 ? addDays(today, -91 * Math.round((plan.weeksAgo - 4) / 13)) : today),
    status: plan.isOpen ? 'open' : 'active',
    isGroupLeague: Boolean(plan.isGroupLeague),
    regOpens: at(-30, '09:00'),
    regCloses: at(-4, '23:00'),
    rosterDeadline: plan.isOpen ? null : at(41, '23:00'),
    firstDate,
    lastDate: addDays(firstDate, 62),
    minRoster: Math.ceil(plan.roster * 0.7),
    maxRoster: plan.roster + 4,
    playersNeeded: Math.ceil(plan.roster * 0.7),
    playoffTeams: 4,
    playoffMinSportsmanship: 3,
    rulesText: 'Bring your student ID to every game. A team that is short ten minutes after the start forfeits.',
  };
}

function buildTeams({ random, groups, recruit }, plan, league, divisions) {
  const names = plan.teamNames ?? teamNamesFor(plan.sport);
  const pool = recruit(plan);
  const colorOffset = PINNIE_COLORS.indexOf(FIRST_TEAM_COLORS[plan.sport] ?? 'yellow');
  const mayaStrength = plan.mayaWins ? 1.5 : 1.2;
  return divisions
    .flatMap(division => range(plan.divisions[division.name]).map(() => division))
    .map((division, index) => {
      const group = plan.isGroupLeague ? groups[index % groups.length] : null;
      const name = plan.teamNames?.[index] ?? group?.teamName ?? names[index];
      const players = pool.splice(0, plan.isFilling ? random.int(2, plan.roster) : plan.roster);
      return {
        id: randomUUID(),
        schoolId: league.schoolId,
        leagueId: league.id,
        divisionId: division.id,
        name,
        searchName: fold(name),
        color: group?.color ?? PINNIE_COLORS[(index + colorOffset) % PINNIE_COLORS.length],
        captainId: players[0].id,
        groupId: group?.id ?? null,
        groupApproved: Boolean(group),
        inviteCode: range(INVITE_LENGTH)
          .map(() => random.pick(INVITE_ALPHABET))
          .join(''),
        rosterConfirmedAt: players.length === plan.roster ? league.regOpens : null,
        createdAt: league.regOpens,
        players,
        starPlayer: players[(index + (plan.starIndex ?? 0)) % Math.min(players.length, 3)],
        strength: plan.maya && index === 0 ? mayaStrength : 0.85 + random.next() * 0.3,
      };
    });
}

/** A weekly round robin, with the first team's game last each night so that it is still to come for most of today. */
function fixturesOf({ school, today, now }, plan, league, teams, venue) {
  const seats = teams.length % 2 ? [...teams, null] : teams;
  return range(seats.length - 1).flatMap(round => {
    const [fixed, ...others] = seats;
    const circle = [fixed, ...others.slice(round), ...others.slice(0, round)];
    const day = addDays(league.firstDate, 7 * round);
    const firstHour =
      plan.isLive && day === today ? Math.max(0, Math.min(20, parseInt(clockOf(now, school.timezone), 10) - 1)) : 18;
    return range(seats.length / 2)
      .map(seat => (round % 2 ? [circle[seat], circle.at(-1 - seat)] : [circle.at(-1 - seat), circle[seat]]))
      .filter(pair => pair.every(Boolean))
      .reverse()
      .map(([home, away], turn) => ({
        id: randomUUID(),
        schoolId: school.id,
        leagueId: league.id,
        divisionId: home.divisionId,
        homeTeamId: home.id,
        awayTeamId: away.id,
        ...slotColumns(
          +atLocal(day, `${String(firstHour).padStart(2, '0')}:00`, school.timezone) + turn * 3_600_000,
          60,
          venue,
        ),
      }));
  });
}

/** Stores a planned league with its teams and fixtures, and gives it with `plan`, `divisions`, `teams` and `games`. */
export async function addLeague(ctx, campus, plan) {
  const league = leagueRow(campus, plan);
  const { schoolId, id: leagueId } = league;
  const divisions = Object.keys(plan.divisions).map((name, position) => ({
    id: randomUUID(),
    schoolId,
    leagueId,
    name,
    position,
    maxTeams: 8,
  }));
  const teams = buildTeams(campus, plan, league, divisions);
  const games = (plan.isOpen ? [] : divisions).flatMap(({ id, position }) =>
    fixturesOf(
      campus,
      plan,
      league,
      teams.filter(team => team.divisionId === id),
      plan.venues[position],
    ),
  );
  const memberships = teams.flatMap(team =>
    team.players.map(player => ({
      schoolId,
      leagueId,
      teamId: team.id,
      userId: player.id,
      status: 'active',
      joinedAt: league.regOpens,
    })),
  );

  await insertMany(ctx.db, 'leagues', [league]);
  await insertMany(ctx.db, 'divisions', divisions);
  await insertMany(
    ctx.db,
    'teams',
    teams.map(team => omit(team, 'players', 'starPlayer', 'strength')),
  );
  await insertMany(ctx.db, 'memberships', memberships);
  await insertMany(ctx.db, 'games', games);
  await refreshStandings(
    ctx,
    divisions.map(division => division.id),
  );
  return { ...league, plan, divisions, teams, games };
}
