import { createContext } from 'react';

/** A set of functions that the screen calls when it is scrolled close to its end. */
export const NearEndContext = createContext(new Set());
