import { randomUUID } from 'node:crypto';
import { notFound } from '../../../server/src/platform/errors.js';

export const USER_DEFAULTS = {
  role: 'participant',
  schoolId: null,
  scorekeeperOf: [],
  mutedAlerts: [],
  pushToken: null,
  language: 'en',
};

export function insertRecord(records, fields) {
  const record = { ...fields, id: randomUUID() };
  records.push(record);
  return record;
}

export function getRecord(records, id) {
  const record = records.find(candidate => candidate.id === id);
  if (!record) throw notFound();
  return record;
}

export function createState(adminCredentials) {
  const school = { id: randomUUID(), name: 'Memory College', timezone: 'America/New_York' };
  const users = [];
  insertRecord(users, {
    ...USER_DEFAULTS,
    ...adminCredentials,
    displayName: 'Dana',
    role: 'admin',
    schoolId: school.id,
  });
  return {
    school,
    users,
    leagues: [],
    divisions: [],
    teams: [],
    games: [],
    classes: [],
    bookings: [],
    notices: [],
    userByAccessToken: new Map(),
    userByRefreshToken: new Map(),
    responseByKey: new Map(),
  };
}
