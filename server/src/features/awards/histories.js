import { sql } from 'kysely';
import groupBy from 'lodash/groupBy.js';
import { anyOf, rowsOf } from '../../platform/database.js';
import { loadPlayerLines } from '../stats/lines.js';
import { loadWeeklyStreaks } from '../streaks/queries.js';

const BELONGS_TO_PLAYER = sql.raw('t.user_id = e.user_id and t.school_id = e.school_id');

const loadPlayerRows = (ctx, userIds) =>
  rowsOf(
    ctx.db,
    sql`
      select e.user_id,
        json_build_object(
          'picks', (select count(*) from picks t where ${BELONGS_TO_PLAYER}),
          'correctPicks', (select count(*) from picks t where ${BELONGS_TO_PLAYER} and t.is_correct),
          'votes', (select count(*) from game_votes t where t.voter_id = e.user_id and t.school_id = e.school_id),
          'cheers', (select count(*) from feed_cheers t where ${BELONGS_TO_PLAYER}),
          'attendanceAnswers', (select count(*) from attendance t where ${BELONGS_TO_PLAYER}),
          'clubs', (select count(*) from club_members t where ${BELONGS_TO_PLAYER} and t.state <> 'requested'),
          'classes', (
            select count(*) from bookings t join fitness_classes c on c.id = t.class_id
            where ${BELONGS_TO_PLAYER} and t.state = 'booked' and c.status = 'scheduled' and c.starts_at <= ${ctx.now}
          )
        ) as counts,
        array_to_json(array(select t.game_id from players_of_the_game t where ${BELONGS_TO_PLAYER})) as voted_game_ids,
        array_to_json(array(
          select json_build_object(
            'id', t.id, 'userId', t.user_id, 'kind', t.kind, 'code', t.code, 'leagueId', t.league_id,
            'teamId', t.team_id, 'gameId', t.game_id, 'isManual', t.is_manual, 'earnedAt', t.earned_at
          )
          from awards t where ${BELONGS_TO_PLAYER} and t.kind <> 'honor'
        )) as awards
      from enrollments e where e.user_id = ${anyOf(userIds)} and e.school_id = ${ctx.schoolId}`,
  );

/**
 * The input of the achievement engine for each user: `{ userId, lines, counts, awards }`, where `awards` holds their
 * stored achievements and trophies.
 */
export async function loadHistories(ctx, userIds) {
  const linesByUser = groupBy(await loadPlayerLines(ctx, userIds), 'userId');
  const streaksByUser = await loadWeeklyStreaks(ctx, userIds);
  const rows = await loadPlayerRows(ctx, userIds);
  return rows.map(({ userId, counts, votedGameIds, awards }) => {
    const lines = linesByUser[userId] ?? [];
    for (const line of lines) line.isPlayerOfGame = votedGameIds.includes(line.gameId);
    return { userId, lines, awards, counts: { ...counts, weeklyStreak: streaksByUser.get(userId)?.longest ?? 0 } };
  });
}
