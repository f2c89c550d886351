import { addDays, atLocal, dayOf } from '@pinnie/rules/time';

export const NOTICE = {
  audience: { type: 'everyone' },
  title: 'Gym hours',
  body: 'We close at 9 tonight.',
  channels: ['push', 'email'],
};

export const sendNotice = (campus, fields) => campus.admin.post('/notices', { ...NOTICE, ...fields });

/** The titles of the messages of the given `kinds` in a person's inbox, newest first. */
export async function getInboxTitles(person, kinds = ['announcement', 'cancellation', 'change']) {
  const { items } = await person.get('/me/inbox');
  return items.filter(message => kinds.includes(message.kind)).map(message => message.title);
}

/** The school's `date` in `dayCount` days, and `getInstant(clockTime)` for an ISO time on it. */
export function getFutureDay({ school, inDays }, dayCount) {
  const date = addDays(dayOf(inDays(0), school.timezone), dayCount);
  return { date, getInstant: clockTime => atLocal(date, clockTime, school.timezone).toISOString() };
}
