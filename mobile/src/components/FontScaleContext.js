import { createContext } from 'react';
import { maxFontScale } from '../theme/theme';

/** The largest factor by which the system's text size may scale a `Text`. Containers of fixed width lower it. */
export const FontScaleContext = createContext(maxFontScale.body);
