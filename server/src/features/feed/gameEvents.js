import { buildGameEvents } from '@pinnie/rules/feed';
import { sql } from 'kysely';
import isEqual from 'lodash/isEqual.js';
import min from 'lodash/min.js';
import { anyOf, insertMany, rowsOf } from '../../platform/database.js';
import { teamIdsOf } from '../games/queries.js';

/**
 * A result changes the streaks and upsets of its teams' later games, which are marked `isAffected`. The events of those
 * games also depend on each opponent's record, so the opponents' games are loaded too.
 */
function loadRelatedGames(ctx, settledGames) {
  const teamIds = teamIdsOf(settledGames);
  const gameIds = settledGames.map(game => game.id);
  return rowsOf(
    ctx.db,
    sql`
      with affected as (
        select id, home_team_id, away_team_id from games
        where home_team_id = any(${teamIds}) or away_team_id = any(${teamIds}) or id = any(${gameIds})
      ), related_teams as (
        select home_team_id as id from affected union select away_team_id from affected
      )
      select g.id, g.home_team_id, g.away_team_id, g.status, g.home_score, g.away_score, g.forfeited_by,
        g.is_championship, g.starts_at, g.ends_at, g.finished_at, g.id in (select id from affected) as is_affected,
        (
          select json_build_object('kind', kind, 'winnerTeamId', winner_team_id, 'winStreak', win_streak)
          from feed_events where game_id = g.id
        ) as stored_event
      from games g
      where g.id = any(${gameIds}) or (
        g.finished_at is not null and (
          g.home_team_id = any(array(select id from related_teams))
          or g.away_team_id = any(array(select id from related_teams))
        )
      )`,
  );
}

/** Recomputes the events that depend on `settledGames`. An event keeps its cheers unless its winner changes. */
export async function refreshGameEvents(ctx, settledGames) {
  const games = await loadRelatedGames(ctx, settledGames);
  const events = buildGameEvents(games);
  const changedGames = games
    .filter(game => game.isAffected)
    .map(game => ({ ...game, event: events.get(game.id) ?? null }))
    .filter(({ event, storedEvent }) => !isEqual(event, storedEvent));

  const overturnedGameIds = changedGames
    .filter(({ event, storedEvent }) => storedEvent && (!event || event.winnerTeamId !== storedEvent.winnerTeamId))
    .map(game => game.id);
  if (overturnedGameIds.length)
    await ctx.db.deleteFrom('feedEvents').where('gameId', '=', anyOf(overturnedGameIds)).execute();

  const rows = changedGames
    .filter(game => game.event)
    .map(({ id, event, endsAt, finishedAt }) => ({
      schoolId: ctx.schoolId,
      gameId: id,
      occurredAt: min([endsAt, finishedAt]),
      ...event,
    }));
  await insertMany(
    ctx.db,
    'feedEvents',
    rows,
    sql`on conflict (game_id) do update set kind = excluded.kind, win_streak = excluded.win_streak`,
  );
}
