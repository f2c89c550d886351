export const sweeps = {
  deleteExpiredSsoAttempts: ({ db, clock }) =>
    db.deleteFrom('ssoAttempts').where('expiresAt', '<', clock.now()).execute(),
};
