import { createDraftSettings, generateDraft } from '../support/scheduling.js';

// The fixture's two teams already meet once, so a double round robin leaves one game to plan.
const createSettings = ({ campus, league }) =>
  createDraftSettings(campus, [league], {
    venues: [`Court ${league.id}`],
    leagueVenues: [{ leagueId: league.id, venues: [`Court ${league.id}`] }],
    weekdays: [1, 2],
    fromTime: '18:00',
    toTime: '22:00',
    meetings: 2,
    gameCap: 4,
  });

async function createDraftRequest(fixture, body) {
  const draft = await generateDraft(fixture.campus.admin, createSettings(fixture), fixture.runJobs);
  return { sender: fixture.campus.admin, params: { id: draft.id }, body };
}

export default {
  'GET /schedule/draft': {
    allowed: ['otherAdmin'],
    createRequest: fixture => createDraftRequest(fixture),
  },
  'POST /schedule/drafts': {
    allowed: [],
    createRequest: fixture => ({ sender: fixture.campus.admin, body: createSettings(fixture) }),
  },
  'PATCH /schedule/drafts/:id': {
    allowed: [],
    createRequest: fixture =>
      createDraftRequest(fixture, {
        version: 1,
        changes: [
          { gameId: 1, startsAt: fixture.campus.inDays(20.5), venue: `Field ${fixture.league.id}`, isPinned: true },
        ],
      }),
  },
  'DELETE /schedule/drafts/:id': {
    allowed: [],
    createRequest: fixture => createDraftRequest(fixture),
  },
  'POST /schedule/drafts/:id/publish': {
    allowed: [],
    createRequest: fixture => createDraftRequest(fixture, { version: 1 }),
  },
};
