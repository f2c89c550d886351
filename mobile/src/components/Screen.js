import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import SyncBanners from '../features/outbox/components/SyncBanners';
import { useHasTabBar, useIsShown } from '../navigation/ShownContext';
import { colors, radius, sizes, space } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import Dock from './Dock';
import { NearEndContext } from './NearEndContext';
import PageScroll from './PageScroll';
import { updatePrompts } from './prompts';
import ScreenHeader from './ScreenHeader';

const NEAR_END_PX = 600;

/** Keeps snackbars above a dock of `dockHeight` while its screen is shown. */
function useDockOffset(dockHeight) {
  const isActive = useIsShown() && dockHeight > 0;
  const dockOffset = dockHeight + (useHasTabBar() ? sizes.tabBar : 0);
  useEffect(() => {
    if (!isActive) return undefined;
    updatePrompts({ dockOffset });
    return () => updatePrompts({ dockOffset: null });
  }, [isActive, dockOffset]);
}

/**
 * The frame of every screen: title, sync banners and a scrolling body.
 * - The header takes `eyebrow`, `subtitle`, `badge`, `icons`, `actions` (buttons, which go under the title on a phone) and `large`.
 * - `hero` is drawn edge to edge in the header's place, and brings its own `BackButton`.
 * - `footer` is docked at the bottom, and `narrow` keeps a form from stretching across a desktop.
 */
const Screen = ({ title, pageTitle = title, hero, footer, narrow, children, ...header }) => {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const [nearEnd] = useState(() => new Set());
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const dockHeight = footer ? measuredHeight : 0;
  useDockOffset(dockHeight);
  useEffect(() => navigation.setOptions({ title: pageTitle }), [navigation, pageTitle]);

  const column = [styles.column, isWide && styles.wideColumn, narrow && styles.narrow];
  const safeArea = { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right };
  const bottomInset = useHasTabBar() ? 0 : insets.bottom;
  const onScroll = ({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) => {
    if (contentSize.height - contentOffset.y - layoutMeasurement.height < NEAR_END_PX)
      nearEnd.forEach(listener => listener());
  };

  return (
    <View role="main" style={[styles.screen, safeArea]}>
      <PageScroll
        onScroll={onScroll}
        scrollEventThrottle={100}
        dockHeight={dockHeight}
        contentContainerStyle={!footer && { paddingBottom: bottomInset }}
      >
        {hero}
        <View style={[column, styles.body, isWide && styles.wideBody, hero && styles.underHero]}>
          {!hero && <ScreenHeader title={title} {...header} />}
          <SyncBanners />
          <NearEndContext value={nearEnd}>{children}</NearEndContext>
        </View>
      </PageScroll>
      {footer && (
        <Dock
          bottomInset={bottomInset}
          onHeightChange={setMeasuredHeight}
          style={[styles.dock, !isWide && styles.roundedDock]}
        >
          <View style={[column, styles.footer]}>{footer}</View>
        </Dock>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.ground },
  column: { width: '100%', maxWidth: sizes.content, alignSelf: 'center', paddingHorizontal: space.lg },
  wideColumn: { paddingHorizontal: space.xxl + space.xs },
  narrow: { maxWidth: sizes.narrow },
  body: { gap: space.lg, paddingTop: space.md, paddingBottom: space.section },
  wideBody: { paddingTop: space.xl },
  underHero: { paddingTop: 0 },
  dock: { borderTopWidth: 1, borderColor: colors.border, backgroundColor: colors.card },
  roundedDock: { borderTopLeftRadius: radius.hero, borderTopRightRadius: radius.hero },
  footer: { gap: space.sm, paddingVertical: space.md },
});

export default Screen;
