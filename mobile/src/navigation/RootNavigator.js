import { NavigationContainer } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { Linking } from 'react-native';
import { useMe, useRuntime } from '../api';
import AccountSync from '../features/accounts/components/AccountSync';
import UnlockCelebration from '../features/awards/components/UnlockCelebration';
import SaveAhead from '../features/outbox/components/SaveAhead';
import ConsoleShortcuts from '../features/tonight/components/ConsoleShortcuts';
import { onNotificationPress } from '../services/notificationPresses';
import { returnToSet } from '../store/deviceSlice';
import { navigationTheme } from '../theme/libraryThemes';
import { go, navigationRef, setScreenMap } from './go';
import { createScreenMap, standingOf } from './screenMap';
import ScreenStack from './ScreenStack';
import TabNavigator from './TabNavigator';

const documentTitle = { formatter: options => (options?.title ? `${options.title} · Pinnie` : 'Pinnie') };

function prepare(runtime, standing) {
  const { store, serverUrl } = runtime;
  const map = createScreenMap(standing);
  const wasOutside = ['guest', 'account'].includes(runtime.standing);
  const isLaunch = !runtime.standing;
  runtime.standing = standing;
  setScreenMap(map);

  // The page that someone signed out from is no destination for whoever signs in next.
  let ignoresPath = runtime.wasLeftOnPurpose;
  function getStateFromPath(path) {
    if (!ignoresPath && map.isAhead(path)) setTimeout(() => store.dispatch(returnToSet(path)));
    return map.stateFor(path);
  }

  const isInside = map.tabs.length > 0;
  return {
    map,
    linking: {
      prefixes: ['pinnie://', serverUrl],
      getInitialURL: () => (isLaunch ? Linking.getInitialURL() : null),
      getStateFromPath,
      getPathFromState: map.pathFor,
      getActionFromState: () => undefined,
    },
    initialState: isInside && wasOutside ? map.stateFor(store.getState().device.returnTo ?? '/') : undefined,
    onReady() {
      ignoresPath = false;
      if (isInside) store.dispatch(returnToSet(null));
    },
  };
}

const Navigation = ({ standing }) => {
  const runtime = useRuntime();
  const [{ map, onReady, ...container }] = useState(() => prepare(runtime, standing));
  const [isReady, setReady] = useState(false);
  const hasTabs = map.tabs.length > 0;
  useEffect(() => (isReady && hasTabs ? onNotificationPress(go) : undefined), [isReady, hasTabs]);

  function handleReady() {
    onReady();
    setReady(true);
  }

  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={documentTitle}
      onReady={handleReady}
      {...container}
    >
      {hasTabs ? (
        <>
          <TabNavigator map={map} />
          <AccountSync />
          <SaveAhead />
          <UnlockCelebration />
          {standing === 'admin' && <ConsoleShortcuts />}
        </>
      ) : (
        <ScreenStack map={map} first={map.first} />
      )}
    </NavigationContainer>
  );
};

/** Navigation starts afresh when the person, their school or what they may open changes. */
const RootNavigator = () => {
  const me = useMe();
  const runtime = useRuntime();
  const standing = standingOf(me);
  // Android can destroy the activity and keep the runtime, so the next mount must read the launch URL again.
  useEffect(() => () => (runtime.standing = undefined), [runtime]);
  return <Navigation key={`${me?.id} ${me?.schoolId} ${standing}`} standing={standing} />;
};

export default RootNavigator;
