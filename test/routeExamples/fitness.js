import { createBookedClass } from '../support/fitness.js';

const SAME_SCHOOL = ['student', 'scorekeeper'];
const ANY_SCHOOL = [...SAME_SCHOOL, 'otherAdmin'];

async function createClassRequest({ campus, home }) {
  const { fitnessClass } = await createBookedClass(campus, 0);
  await home.captain.post('/bookings', { classId: fitnessClass.id });
  return { sender: campus.admin, params: { id: fitnessClass.id } };
}

async function createListRequest(fixture) {
  await createClassRequest(fixture);
  return { sender: fixture.home.captain };
}

const createAdminExample = body => ({
  allowed: [],
  createRequest: async fixture => ({ ...(await createClassRequest(fixture)), body }),
});

export default {
  'GET /classes': { allowed: ANY_SCHOOL, createRequest: createListRequest },
  'POST /classes': {
    allowed: ['otherAdmin'],
    createRequest: ({ campus }) => ({
      sender: campus.admin,
      body: { title: 'Spin', startsAt: campus.inDays(1), capacity: 12, minutes: 45, venue: 'Studio A', weekCount: 4 },
    }),
  },
  'GET /classes/:id': { allowed: SAME_SCHOOL, createRequest: createClassRequest },
  'PATCH /classes/:id': createAdminExample({ title: 'Power Spin', capacity: 20, venue: 'Studio B', minutes: 45 }),
  'POST /classes/:id/cancel': createAdminExample({ reason: 'The studio is closed' }),
  'POST /classes/:id/restore': createAdminExample(),
  'GET /classes/:id/bookings': createAdminExample(),
  'POST /bookings': {
    allowed: SAME_SCHOOL,
    async createRequest({ campus, home }) {
      const { fitnessClass } = await createBookedClass(campus, 0);
      return { sender: home.captain, body: { classId: fitnessClass.id } };
    },
  },
  'DELETE /bookings/:id': {
    allowed: [],
    async createRequest({ campus }) {
      const [student] = (await createBookedClass(campus, 1)).students;
      return { sender: student, params: { id: student.booking.id } };
    },
  },
  'GET /me/bookings': { allowed: ANY_SCHOOL, createRequest: createListRequest },
};
