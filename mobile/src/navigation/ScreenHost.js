import { useIsFocused, useNavigationState } from '@react-navigation/native';
import { Suspense, useMemo } from 'react';
import { useLayout } from '../theme/useLayout';
import { isInMenu } from './menus';
import ScreenBoundary from './ScreenBoundary';
import { ShownContext } from './ShownContext';

// A day in the console opens hundreds of screens. Only the last few keep their scroll position and typed text.
const KEPT_BEHIND = 4;

const ScreenHost = ({ screen, route, hasTabs, children }) => {
  const isShown = useIsFocused();
  const { isWide } = useLayout();
  const isKept = useNavigationState(
    state => state.index - state.routes.findIndex(({ key }) => key === route.key) <= KEPT_BEHIND,
  );
  const place = useMemo(
    () => ({ isShown, isInRail: isWide && isInMenu(screen), hasTabBar: hasTabs && !isWide && !screen.fullScreen }),
    [isShown, isWide, hasTabs, screen],
  );
  return (
    <ShownContext value={place}>
      <ScreenBoundary>
        <Suspense>{isKept && children}</Suspense>
      </ScreenBoundary>
    </ShownContext>
  );
};

export default ScreenHost;
