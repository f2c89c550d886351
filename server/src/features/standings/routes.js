import { sql } from 'kysely';
import { bool, number, pageOf, text } from '../../platform/reply.js';
import { divisionRow, visibleLeagues } from '../leagues/queries.js';

const figures = [
  'rank',
  'wins',
  'losses',
  'ties',
  'forfeits',
  'points',
  'pointsFor',
  'pointsAgainst',
  'sportsmanshipAvg',
];

const rowReply = {
  teamId: text,
  name: text,
  color: text,
  tiebreak: text,
  isWithdrawn: bool,
  form: [text],
  ...Object.fromEntries(figures.map(figure => [figure, number])),
};

async function loadStandings(ctx, divisionId) {
  const items = await visibleLeagues(ctx)
    .innerJoin('teams as t', 't.leagueId', 'l.id')
    .select([
      't.id as teamId',
      't.name',
      'color',
      'tiebreak',
      'form',
      ...figures,
      sql`withdrawn_at is not null`.as('isWithdrawn'),
    ])
    .where('t.divisionId', '=', divisionId)
    .orderBy('t.rank')
    .execute();
  if (!items.length) await divisionRow(ctx, divisionId);
  return { items, next: null };
}

export default [
  {
    method: 'GET',
    url: '/divisions/:id/standings',
    access: 'member',
    reply: pageOf(rowReply),
    run: (ctx, { params }) => loadStandings(ctx, params.id),
  },
];
