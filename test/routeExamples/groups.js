import { DEFAULT_CUP_POINTS } from '@pinnie/rules/groups';
import memoize from 'lodash/memoize.js';
import { unique } from '../support/campus.js';
import { approveTeam, createGroup, createGroupMatchup } from '../support/groups.js';

const SAME_SCHOOL = ['student', 'scorekeeper'];
const ANY_SCHOOL = [...SAME_SCHOOL, 'otherAdmin'];
const ANY_ADMIN = ['otherAdmin'];

// One cup for each school, because a school's number of groups is limited.
const getPlayedCup = memoize(async campus => {
  const matchup = await createGroupMatchup(campus);
  await approveTeam(campus, matchup.home);
  await campus.final(matchup.game, 21, 18);
  return { campus, ...matchup };
});

/** `getRequest(playedCup)` returns the remaining fields of a request that the school's admin sends. */
const createExample = (allowed, getRequest) => ({
  allowed,
  async createRequest({ campus }) {
    const playedCup = await getPlayedCup(campus);
    return { sender: campus.admin, ...(await getRequest?.(playedCup)) };
  },
});

const getGroupRequest = ({ homeGroup }) => ({ params: { id: homeGroup.id } });
const getYearRequest = ({ year }) => ({ query: { year } });
const getTableRequest = ({ year }) => ({ body: { year, points: DEFAULT_CUP_POINTS } });
const getAdjustmentBody = ({ homeGroup, year }) => ({ groupId: homeGroup.id, year, points: -5, reason: 'Late roster' });
const getUploadRequest = () => ({ body: { file: { name: 'groups.csv', base64: btoa('Name,Type\nNorth Hall,Dorm') } } });

export default {
  'GET /groups': createExample(ANY_SCHOOL),
  'POST /groups': createExample(ANY_ADMIN, () => ({
    body: { name: `Hall ${unique()}`, kind: 'residence', color: 'red' },
  })),
  'POST /groups/import/preview': createExample(ANY_ADMIN, getUploadRequest),
  'POST /groups/import': createExample(ANY_ADMIN, getUploadRequest),
  'GET /groups/:id': createExample(SAME_SCHOOL, getGroupRequest),
  'PATCH /groups/:id': createExample([], cup => ({
    ...getGroupRequest(cup),
    body: { color: 'teal', isArchived: false },
  })),
  'DELETE /groups/:id': createExample([], async ({ campus }) => ({ params: { id: (await createGroup(campus)).id } })),
  'GET /groups/:id/teams': createExample(SAME_SCHOOL, getGroupRequest),
  'GET /affiliations': createExample(ANY_ADMIN),
  'PUT /teams/:id/affiliation': createExample([], ({ away }) => ({
    params: { id: away.id },
    body: { status: 'approved' },
  })),
  'GET /teams/:id/cup-points': createExample(SAME_SCHOOL, ({ home }) => ({ params: { id: home.id } })),
  'GET /cup': createExample(ANY_SCHOOL, getYearRequest),
  'GET /cup/export': createExample(ANY_ADMIN, getYearRequest),
  'PUT /cup/table': createExample(ANY_ADMIN, getTableRequest),
  'POST /cup/table/preview': createExample(ANY_ADMIN, getTableRequest),
  'GET /cup/adjustments': createExample(ANY_ADMIN, getYearRequest),
  'POST /cup/adjustments': createExample([], cup => ({ body: getAdjustmentBody(cup) })),
  'DELETE /cup/adjustments/:id': createExample([], async cup => {
    const { id } = await cup.campus.admin.post('/cup/adjustments', getAdjustmentBody(cup));
    return { params: { id } };
  }),
};
