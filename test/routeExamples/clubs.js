import { unique } from '../support/campus.js';
import { createStaffedClub } from '../support/clubs.js';

const SAME_SCHOOL = ['student', 'scorekeeper'];

const createClubBody = () => ({ name: `Fencing ${unique()}`, description: 'Foil and saber.', color: 'red' });
const createEventBody = campus => ({ title: 'Practice', startsAt: campus.inDays(2), minutes: 60, venue: 'Boathouse' });

/** `getRequest({ campus, club, officer, member, applicant })` overrides fields of an officer's request for the club. */
const createClubExample = (allowed, getRequest) => ({
  allowed,
  async createRequest({ campus }) {
    const fixture = { campus, ...(await createStaffedClub(campus)) };
    return { sender: fixture.officer, params: { id: fixture.club.id }, ...(await getRequest?.(fixture)) };
  },
});

async function createEventParams({ campus, club, officer }) {
  const { id } = await officer.post(`/clubs/${club.id}/events`, createEventBody(campus));
  return { id };
}

const getApplicantParams = ({ club, applicant }) => ({ id: club.id, userId: applicant.id });

export default {
  'GET /clubs': createClubExample([...SAME_SCHOOL, 'otherAdmin'], () => ({ params: undefined })),
  'POST /clubs': {
    allowed: ['otherAdmin'],
    createRequest: ({ campus }) => ({ sender: campus.admin, body: createClubBody() }),
  },
  'GET /clubs/:id': createClubExample(SAME_SCHOOL),
  'PUT /clubs/:id': createClubExample([], ({ campus }) => ({ sender: campus.admin, body: createClubBody() })),
  'DELETE /clubs/:id': createClubExample([], ({ campus }) => ({ sender: campus.admin })),
  'GET /clubs/:id/members': createClubExample(SAME_SCHOOL),
  'GET /clubs/:id/requests': createClubExample([]),
  'POST /clubs/:id/requests': createClubExample(SAME_SCHOOL, async ({ campus }) => ({
    sender: await campus.student(),
  })),
  'PUT /clubs/:id/members/:userId': createClubExample([], fixture => ({
    params: getApplicantParams(fixture),
    body: { state: 'member' },
  })),
  'DELETE /clubs/:id/members/:userId': createClubExample([], fixture => ({ params: getApplicantParams(fixture) })),
  'POST /clubs/:id/events': createClubExample([], ({ campus }) => ({ body: createEventBody(campus) })),
  'PUT /club-events/:id': createClubExample([], async fixture => ({
    params: await createEventParams(fixture),
    body: createEventBody(fixture.campus),
  })),
  'POST /club-events/:id/cancel': createClubExample([], async fixture => ({
    params: await createEventParams(fixture),
  })),
};
