import { findFocusedRoute, getPathFromState, getStateFromPath } from '@react-navigation/native';
import pickBy from 'lodash/pickBy';
import { TABS } from './menus';
import { SCREENS } from './screens';

const OPEN_TO = {
  guest: ['anyone', 'guest'],
  account: ['anyone', 'account'],
  member: ['anyone', 'account', 'member'],
  scorer: ['anyone', 'account', 'member', 'scorer'],
  admin: ['anyone', 'account', 'member', 'scorer', 'admin'],
};
const FIRST_PATH = { guest: '/sign-in', account: '/school' };

export function standingOf(user) {
  if (!user) return 'guest';
  if (!user.schoolId) return 'account';
  if (user.role === 'admin') return 'admin';
  return user.scorekeeperOf.length ? 'scorer' : 'member';
}

// Every tab's stack holds every screen, so a URL names a screen alone, whichever tab it was opened in.
const flat = { screens: Object.fromEntries(SCREENS.map(({ name, path }) => [name, path])) };

function match(path) {
  try {
    const route = getStateFromPath(path, flat)?.routes[0];
    return route && { screen: SCREENS.find(({ name }) => name === route.name), params: route.params };
  } catch {
    // A link that was cut off in the middle of an escape cannot be decoded.
    return undefined;
  }
}

/** The screens open to someone of this standing, and how paths and navigation states turn into each other. */
export function createScreenMap(standing) {
  const screens = SCREENS.filter(screen => OPEN_TO[standing].includes(screen.access));
  const hasTabs = !FIRST_PATH[standing];
  const firstPath = FIRST_PATH[standing] ?? '/play';
  const tabs = hasTabs
    ? TABS.map(tab => ({ ...tab, root: match(tab.path).screen })).filter(tab => screens.includes(tab.root))
    : [];

  function routeFor(path) {
    const { screen, params } = match(path) ?? {};
    if (screens.includes(screen)) {
      const tab = tabs.find(({ key }) => key === screen.tab) ?? tabs[0];
      return { name: screen.name, params, tab: tab?.key, root: tab?.root.name, isRoot: tab?.root === screen };
    }
    const isEntrance = !hasTabs || screen?.access === 'guest' || /^\/?(\?|$)/.test(path);
    return routeFor(isEntrance ? firstPath : '/not-found');
  }

  return {
    screens,
    tabs,
    routeFor,
    first: routeFor(firstPath).name,

    /** Whether a path is for later, once the person has signed in and joined a school. */
    isAhead: path => !hasTabs && ['member', 'scorer', 'admin'].includes(match(path)?.screen.access),

    stateFor(path) {
      const { name, params, tab, root = routeFor(firstPath).name } = routeFor(path);
      const routes = [...(name === root ? [] : [{ name: root }]), { name, params }];
      const stack = { index: routes.length - 1, routes };
      return tab ? { routes: [{ name: tab, state: stack }] } : stack;
    },

    pathFor(state) {
      const focused = findFocusedRoute(state);
      const tab = TABS.find(({ key }) => key === focused.name);
      // A tab has no state of its own until its stack is first used.
      const { name, params } = tab ? { name: focused.params?.screen, params: focused.params?.params } : focused;
      return name
        ? getPathFromState({ routes: [{ name, params: pickBy(params, value => value !== undefined) }] }, flat)
        : tab.path;
    },
  };
}
