import { useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Snackbar as PaperSnackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import { useAnnouncement } from '../utils/useAnnouncement';

/** Shows `message` at the bottom of the window, or at the top when a sheet or the keyboard occupies the bottom. */
const Snackbar = ({ message, isInSheet, ...props }) => {
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  const [isAtTop] = useState(() => isInSheet || Keyboard.isVisible());
  const position = isAtTop ? [styles.atTop, { top: insets.top }] : !isWide && styles.aboveTabs;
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
  aboveTabs: { bottom: 68 },
  snackbar: { width: '92%', maxWidth: 480, borderRadius: radius.button },
});

export default Snackbar;
