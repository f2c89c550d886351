export { DEFAULT_CUP_POINTS, POINT_KINDS, computeCupEntries, formatCupYear, getCupYear } from './cup.js';
export { getGroupNameKey } from './names.js';
export { parseGroupTable } from './parseGroupTable.js';
export {
  GROUP_KINDS,
  MAX_GROUPS,
  adjustmentSchema,
  affiliationSchema,
  cupTableSchema,
  cupYearSchema,
  groupChangeSchema,
  newGroupSchema,
} from './schemas.js';
