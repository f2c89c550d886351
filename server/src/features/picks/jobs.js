import { transactAtSchool } from '../../platform/transaction.js';

export const jobs = {
  announcePickersChanged: (parts, { schoolId, userIds, quiet }) =>
    transactAtSchool(parts, schoolId, ctx => ctx.announce('playersChanged', { userIds, quiet })),
};
