/** Marks a test account's email address as verified, which staff roles require. */
export const verifyEmail = (server, user) =>
  server.db.updateTable('users').set({ emailProvedAt: new Date() }).where('id', '=', user.id).execute();

/** Makes `student` a scorekeeper for `league`, and returns them. */
export async function appointScorekeeper(server, campus, student, league) {
  await verifyEmail(server, student);
  await campus.admin.put(`/staff/${student.id}`, { role: 'scorekeeper', leagueIds: [league.id] });
  return student;
}
