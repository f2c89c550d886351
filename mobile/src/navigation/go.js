import { StackActions, createNavigationContainerRef } from '@react-navigation/native';

export const navigationRef = createNavigationContainerRef();

let map;

/** The root navigator says which screens there are, so that screens can link to each other by path alone. */
export const setScreenMap = next => {
  map = next;
};

/**
 * Opens a path of the app on top of the current screen. `replace` takes that screen's place instead, and `inOwnTab`
 * first moves to the tab that the path belongs to.
 */
export function go(path, { replace, inOwnTab } = {}) {
  const { name, params, tab, isRoot } = map.routeFor(path);
  if (tab && (isRoot || inOwnTab))
    navigationRef.navigate(tab, { screen: name, params, initial: isRoot, pop: isRoot && !inOwnTab });
  else navigationRef.dispatch((replace ? StackActions.replace : StackActions.push)(name, params));
}

export const goBack = () => navigationRef.goBack();

/** The path of the screen that a navigation state shows. */
export const pathOf = state => map.pathFor(state);
