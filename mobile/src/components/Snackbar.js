import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, sizes } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import { useAnnouncement } from '../utils/useAnnouncement';
import { usePrompts } from './prompts';

/** Shows `message` above the tab bar and any dock, or at the top when a sheet or the keyboard occupies the bottom. */
const Snackbar = ({ message, isInSheet, ...props }) => {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const bottom = usePrompts().dockOffset ?? (isWide ? 0 : sizes.tabBar);
  const [isAtTop] = useState(() => isInSheet || Keyboard.isVisible());
  const position = isAtTop ? [styles.atTop, { top: insets.top }] : { bottom };
  useAnnouncement(message);

  return (
    <PaperSnackbar visible style={styles.snackbar} wrapperStyle={[styles.wrapper, position]} {...props}>
      {message}
    </PaperSnackbar>
  );
};

const styles = StyleSheet.create({
  wrapper: { alignItems: 'center' },
  atTop: { bottom: 'auto' },
  snackbar: { width: '92%', maxWidth: 480, borderRadius: radius.button },
});

export default Snackbar;
