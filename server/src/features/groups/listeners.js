import { sql } from 'kysely';
import uniq from 'lodash/uniq.js';
import { rowsOf } from '../../platform/database.js';
import { STATUS_CONDITIONS } from './affiliations.js';
import { refreshCup } from './refreshCup.js';

export default {
  async gamesSettled(ctx, { games }) {
    const leagueIds = uniq(games.filter(game => game.isGroupLeague).map(game => game.leagueId));
    if (leagueIds.length) await refreshCup(ctx, leagueIds);
  },

  // A team's first member joins when the team is created, which adds a pending affiliation.
  memberJoined(ctx, { league }) {
    if (league.isGroupLeague) ctx.changed('staff:counts');
  },

  consoleCounts: ctx =>
    rowsOf(
      ctx.db,
      sql`select count(*) as groups from teams t where t.school_id = ${ctx.schoolId} and ${STATUS_CONDITIONS.pending}`,
    ),
};
