import { countRounds, rankCandidates } from '@pinnie/rules/playoffs';
import { addDays, dayOf, weekdayOf } from '@pinnie/rules/time';
import { publishBracket } from '../../../server/src/features/playoffs/publishBracket.js';
import { loadBrackets, loadCandidates } from '../../../server/src/features/playoffs/queries.js';
import { updateMany } from '../../../server/src/platform/database.js';
import { playGames } from '../results.js';

/** Publishes the league's bracket for the week after its last game, widened if `mayaWins` needs her team in it. */
async function seedBracket(ctx, league) {
  const { plan } = league;
  const { qualified } = rankCandidates(await loadCandidates(ctx, league.id), league);
  const mayaSeed = plan.mayaWins ? qualified.findIndex(team => team.id === league.teams[0].id) + 1 : 0;
  const seeds = qualified.slice(0, Math.max(plan.bracketSize, mayaSeed));

  const firstDate = addDays(dayOf(league.games.at(-1).startsAt, ctx.school.timezone), 7);
  const request = {
    divisionIds: league.divisions.map(division => division.id),
    teamIds: seeds.map(team => team.id),
    tiesSettled: true,
    firstDate,
    nights: [weekdayOf(firstDate)],
    fromTime: '18:00',
    toTime: '23:00',
    venues: plan.venues,
    oneRoundPerDay: true,
  };
  const bracket = await publishBracket(ctx, league.id, request, { quiet: true });
  const lastDate = dayOf(bracket.games.at(-1).startsAt, ctx.school.timezone);
  await updateMany(ctx.db, 'leagues', [{ id: league.id, playoffTeams: seeds.length, lastDate }]);
  return bracket;
}

function chooseWinnerId(league, games) {
  if (!league.plan.maya) return undefined;
  const mayaTeamId = league.teams[0].id;
  if (league.plan.mayaWins) return mayaTeamId;
  const finalistIds = games.filter(game => game.isChampionship).flatMap(game => [game.homeTeamId, game.awayTeamId]);
  return finalistIds.find(teamId => teamId !== mayaTeamId);
}

async function playRound(campus, league, round) {
  const [bracket] = await campus.as(campus.director, ctx => loadBrackets(ctx, [league.id]));
  const games = bracket.games.filter(game => game.round === round && game.endsAt < campus.now);
  if (!games.length) return;
  const options = { winnerId: chooseWinnerId(league, games) };
  await campus.as(campus.director, ctx => playGames(ctx, campus.random, league, games, options), games.at(-1).endsAt);
}

/** Gives each past league a bracket played to its champion, and one current league a bracket under way. */
export default async function addPlayoffs(campus) {
  const leagues = Object.values(campus.leagues).filter(
    league => league.lastDate < campus.today || league.plan.isInPlayoffs,
  );
  for (const league of leagues) {
    const { seeds } = await campus.as(campus.director, ctx => seedBracket(ctx, league), league.games.at(-1).endsAt);
    for (let round = 1; round <= countRounds(seeds.length); round++) await playRound(campus, league, round);
  }
}
