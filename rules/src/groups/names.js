import { fold } from '../text/index.js';

/** Returns the key by which group names are compared. It ignores case, accents and typographic punctuation. */
export const getGroupNameKey = name => fold(name).replace(/[‘’]/g, "'").replace(/[–—]/g, '-');
