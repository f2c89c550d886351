import { createContext, useContext } from 'react';

/** Where a screen stands. Outside any screen, things count as shown. */
export const ShownContext = createContext({ isShown: true, isInRail: false, hasTabBar: false });

/** False on a screen that another one covers. Its reads rest until it is shown again. */
export const useIsShown = () => useContext(ShownContext).isShown;
export const useIsInRail = () => useContext(ShownContext).isInRail;
export const useHasTabBar = () => useContext(ShownContext).hasTabBar;
