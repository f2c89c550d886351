import { bracketSchema } from '@pinnie/rules/playoffs';
import pick from 'lodash/pick.js';
import { bool, number, pageOf, text, time } from '../../platform/reply.js';
import { gameReply } from '../games/replies.js';
import { crestReply } from '../teams/replies.js';
import { planBracket } from './planBracket.js';
import { deleteBracket, publishBracket } from './publishBracket.js';
import { listBrackets, loadSeedingData } from './queries.js';

const bracketGameReply = {
  ...pick(gameReply, 'id', 'homeTeamId', 'awayTeamId', 'startsAt', 'endsAt', 'venue', 'isChampionship'),
  ...pick(gameReply, 'status', 'homeScore', 'awayScore', 'forfeitedBy'),
  round: number,
  position: number,
  isWalkover: bool,
};

const bracketReply = {
  id: text,
  seeds: [{ id: text, name: text, color: text, isWithdrawn: bool }],
  games: [bracketGameReply],
};

const candidateReply = {
  ...crestReply,
  divisionId: text,
  tiebreak: text,
  points: number,
  pointsFor: number,
  pointsAgainst: number,
  forfeits: number,
  sportsmanshipAvg: number,
  isWithdrawn: bool,
};

export default [
  {
    method: 'GET',
    url: '/leagues/:id/brackets',
    access: 'member',
    reply: pageOf(bracketReply),
    run: (ctx, { params }) => listBrackets(ctx, params.id),
  },
  {
    method: 'GET',
    url: '/leagues/:id/seeding',
    access: 'admin',
    reply: {
      teams: [candidateReply],
      divisions: [{ id: text, unplayedGameCount: number, lastGameAt: time, venues: [text] }],
    },
    run: (ctx, { params }) => loadSeedingData(ctx, params.id),
  },
  {
    method: 'POST',
    url: '/leagues/:id/brackets/preview',
    access: 'admin',
    mode: 'plain',
    body: bracketSchema,
    reply: bracketReply,
    run: (ctx, { params, body }) => planBracket(ctx, params.id, body),
  },
  {
    method: 'POST',
    url: '/leagues/:id/brackets',
    access: 'admin',
    body: bracketSchema,
    status: 201,
    reply: bracketReply,
    run: (ctx, { params, body }) => publishBracket(ctx, params.id, body),
  },
  { method: 'DELETE', url: '/brackets/:id', access: 'admin', run: (ctx, { params }) => deleteBracket(ctx, params.id) },
];
