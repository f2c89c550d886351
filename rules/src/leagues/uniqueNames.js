import { fold } from '../text/index.js';
import { phrase } from '../validation/index.js';

/** Adds to `listSchema` the rule that no two items have the same `name`, ignoring case and accents. */
export const requireUniqueNames = listSchema =>
  listSchema.test('uniqueNames', (items, { path, createError }) => {
    const names = (items ?? []).map(item => (typeof item?.name === 'string' ? fold(item.name) : ''));
    const duplicateIndex = names.findIndex((name, index) => name !== '' && names.indexOf(name) < index);
    if (duplicateIndex === -1) return true;
    return createError({ path: `${path}[${duplicateIndex}].name`, message: phrase('leagues.duplicateName') });
  });
