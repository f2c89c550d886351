import { REPORT_TABLES } from '@pinnie/rules/reports';
import { choice, line, record } from '@pinnie/rules/validation';
import { number, text } from '../../platform/reply.js';
import { buildReport } from './buildReport.js';
import { exportReport } from './exportReport.js';

const filterFields = { season: line(80), sport: line(80) };

const figuresReply = {
  name: text,
  participantCount: number,
  participationCount: number,
  returningCount: number,
  returningRate: number,
  teamCount: number,
  gameCount: number,
  forfeitCount: number,
  forfeitRate: number,
};

export default [
  {
    method: 'GET',
    url: '/reports',
    access: 'admin',
    query: record(filterFields),
    reply: {
      seasonOptions: [text],
      sportOptions: [{ key: text, name: text }],
      totals: figuresReply,
      seasons: [figuresReply],
      sports: [{ key: text, ...figuresReply }],
      venues: [{ name: text, gameCount: number, hours: number, forfeitCount: number, cancelledCount: number }],
    },
    run: (ctx, { query }) => buildReport(ctx, query),
  },
  {
    method: 'GET',
    url: '/reports/export',
    access: 'admin',
    query: record({ table: choice(REPORT_TABLES).required(), ...filterFields }),
    download: true,
    run: (ctx, { query }) => exportReport(ctx, query),
  },
];
