import { createLocks } from '../utils/createLocks';

/** How copies of the app that share one storage take turns and tell each other things. A phone runs only one. */
export const tabs = { withLock: createLocks(), tell: () => {}, onMessage: () => () => {} };
