import { anonymizeSuspensions, reattachSuspensions } from './suspensions.js';
import { refreshPlayerTotals } from './totals.js';

export default {
  deletingAccount: anonymizeSuspensions,
  enrolled: reattachSuspensions,
  gamesSettled: refreshPlayerTotals,
};
