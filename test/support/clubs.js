import { unique } from './campus.js';

/** Creates a club with three new students: an `officer`, a `member` and an `applicant` whose request is pending. */
export async function createStaffedClub(campus) {
  const club = await campus.admin.post('/clubs', { name: `Rowing ${unique()}`, description: 'On the river at dawn.' });
  const [officer, member, applicant] = await Promise.all([campus.student(), campus.student(), campus.student()]);
  await campus.admin.put(`/clubs/${club.id}/members/${officer.id}`, { state: 'officer' });
  await member.post(`/clubs/${club.id}/requests`);
  await officer.put(`/clubs/${club.id}/members/${member.id}`, { state: 'member' });
  await applicant.post(`/clubs/${club.id}/requests`);
  return { club, officer, member, applicant };
}
