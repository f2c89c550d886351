import { sql } from 'kysely';
import { unique } from './campus.js';
import { createStaffedClub } from './clubs.js';
import { createBookedClass } from './fitness.js';

/** Returns the name of every table in which any column of any row contains one of `values`, ignoring case. */
export async function findTablesContaining(db, values) {
  const { rows: tables } = await sql`
    select schemaname, tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')
    order by tablename`.execute(db);
  const patterns = values.map(value => `%${value}%`);
  const tableNames = [];
  for (const { schemaname, tablename } of tables) {
    const { rows } = await sql`
      select from ${sql.id(schemaname, tablename)} whole_row where whole_row::text ilike any(${patterns})`.execute(db);
    if (rows.length) tableNames.push(tablename);
  }
  return tableNames;
}

/** Returns `client` with an Idempotency-Key on every write, as the app sends, so that the server stores the replies. */
function addIdempotencyKeys(client) {
  const addKey = method => [method, (path, body) => client[method](path, body, { 'idempotency-key': unique() })];
  return { ...client, ...Object.fromEntries(['post', 'put', 'patch', 'delete'].map(addKey)) };
}

async function playSeason(campus, { user, admin }) {
  const league = await campus.league();
  const teammate = addIdempotencyKeys(await campus.student());
  const opponent = addIdempotencyKeys(await campus.student());
  const away = await campus.team(league, { players: [opponent] });
  await user.put(`/leagues/${league.id}/free-agents/me`, { nights: [2], experience: 'casual' });
  await opponent.post(`/teams/${away.id}/invitations`, { userId: user.id });
  await user.delete(`/teams/${away.id}/invitations/${user.id}`);
  const home = await campus.team(league, { players: [user, teammate] });
  await user.post(`/teams/${home.id}/invitations`, { userId: (await campus.student()).id });
  await user.put(`/teams/${away.id}/follow`, { isFollowing: true });

  const game = await campus.game(home, away, { isChampionship: true });
  await user.put(`/games/${game.id}/attendance`, { isAttending: true });
  await user.post(`/games/${game.id}/nudge`);
  await user.put(`/games/${game.id}/pick`, { teamId: home.id });
  await user.put(`/teams/${home.id}/captain`, { userId: teammate.id });
  await admin.post(`/games/${game.id}/check-ins`, { checkIns: [{ userId: user.id, checkedIn: true }] });
  const stats = [user, teammate].map(({ id }) => ({ userId: id, values: { points: 15 } }));
  await admin.patch(`/games/${game.id}`, { status: 'final', homeScore: 30, awayScore: 18, stats });
  await opponent.put(`/games/${game.id}/vote`, { nomineeId: user.id });
  await user.put(`/feed/${(await user.get('/feed')).items[0].id}/cheer`, { isCheered: true });
}

async function joinClassAndClub(campus, { user, admin }) {
  const { fitnessClass } = await createBookedClass(campus, 0);
  await user.post('/bookings', { classId: fitnessClass.id });
  const { club } = await createStaffedClub(campus);
  await user.post(`/clubs/${club.id}/requests`);
  await admin.put(`/clubs/${club.id}/members/${user.id}`, { state: 'officer' });
  await user.post(`/clubs/${club.id}/events`, { title: 'Practice', startsAt: campus.inDays(5) });
  await user.get('/me/calendar');
}

async function createStaffRecords({ user, admin }) {
  const waiver = await admin.post('/waivers', { title: 'Waiver', body: 'I play at my own risk.' });
  await user.post(`/waivers/${waiver.id}/acceptances`);
  await admin.post('/awards/manual', { userId: user.id, code: 'goodSport', note: 'Helped an opponent' });
  await admin.put(`/staff/${user.id}`, { role: 'admin' });
  await user.post('/notices', { audience: { type: 'everyone' }, title: 'Closed', body: 'Storm', channels: ['push'] });
  await admin.post(`/players/${user.id}/ejections`, { reason: 'Argued with an official' });
  await admin.put(`/players/${user.id}/suspension`, { reason: 'Argued with an official' });
}

/** Has `student`, whose address must be verified, use every feature that stores something about a user. */
export async function createAccountHistory(campus, student) {
  const clients = { user: addIdempotencyKeys(student), admin: addIdempotencyKeys(campus.admin) };
  await playSeason(campus, clients);
  await joinClassAndClub(campus, clients);
  await createStaffRecords(clients);
}
