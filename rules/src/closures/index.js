export {
  CLOSURE_STATUSES,
  MAKE_UPS_MAX,
  REASON_MAX,
  closureSchema,
  closureScopeSchema,
  makeUpQuerySchema,
  makeUpsSchema,
} from './schemas.js';
export { getClosureWindow, getStatusAfterClosure, isCoveredByClosure } from './scope.js';
