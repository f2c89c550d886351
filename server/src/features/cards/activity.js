import { sql } from 'kysely';
import { page } from '../../platform/paging.js';
import { describeAwards } from '../awards/describeAwards.js';

function selectActivity({ db, user, schoolId, now }) {
  const belongsToUser = sql`t.user_id = ${user.id} and t.school_id = ${schoolId}`;
  const events = sql`(
    select t.id, 'game' as type, least(g.starts_at, g.finished_at) as occurred_at, json_build_object(
      'gameId', g.id, 'sport', t.sport, 'result', t.result, 'status', g.status, 'countedValues', t.counted_values,
      'teamScore', case t.team_id when g.home_team_id then g.home_score else g.away_score end,
      'opponentScore', case t.team_id when g.home_team_id then g.away_score else g.home_score end,
      'opponentName', (select name from teams where id in (g.home_team_id, g.away_team_id) and id <> t.team_id)
    ) as details
    from game_players t join games g on g.id = t.game_id where ${belongsToUser} and t.result is not null
    union all
    select t.id, 'award', t.earned_at, json_build_object(
      'kind', t.kind, 'code', t.code, 'leagueId', t.league_id, 'leagueName', l.name, 'sport', l.sport
    )
    from awards t left join leagues l on l.id = t.league_id where ${belongsToUser}
    union all
    select t.game_id, 'playerOfGame', t.awarded_at, json_build_object('gameId', t.game_id)
    from players_of_the_game t where ${belongsToUser}
    union all
    select t.team_id, 'team', t.joined_at, json_build_object(
      'name', (select name from teams where id = t.team_id),
      'leagueName', (select name from leagues where id = t.league_id)
    )
    from memberships t where ${belongsToUser} and t.status = 'active'
    union all
    select t.id, 'class', c.starts_at, json_build_object('name', c.title)
    from bookings t join fitness_classes c on c.id = t.class_id
    where ${belongsToUser} and t.state = 'booked' and c.status = 'scheduled' and c.starts_at <= ${now}
    union all
    select t.club_id, 'club', t.joined_at, json_build_object('name', (select name from clubs where id = t.club_id))
    from club_members t where ${belongsToUser} and t.joined_at is not null
  )`;
  return db.selectFrom(events.as('events')).selectAll();
}

/** The signed-in user's games, awards, teams, classes and clubs, newest first. */
export async function listActivity(ctx, paging) {
  const { items, next } = await page(selectActivity(ctx), paging, { by: ['occurredAt', 'id'], direction: 'desc' });
  const awardEvents = items.filter(event => event.type === 'award');
  const awards = await describeAwards(
    ctx,
    awardEvents.map(event => event.details),
  );
  awardEvents.forEach((event, index) => {
    event.details = awards[index];
  });
  return { items, next };
}
