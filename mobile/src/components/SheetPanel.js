import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, hairline, radius, space } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import { StretchContext } from './Button';
import IconButton from './IconButton';
import { KeyboardAvoidingView } from './keyboard';
import Row from './Row';
import SheetScroll from './SheetScroll';
import Text from './Text';

/** A sheet's scrim, header, scrolling body and footer, all kept above the keyboard. */
const SheetPanel = ({ title, onClose, footer, width = 520, children }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={[styles.scrim, isWide && styles.centered, { paddingTop: insets.top }]}
    >
      <View style={StyleSheet.absoluteFill} onStartShouldSetResponder={() => true} onResponderRelease={onClose} />
      <View style={[styles.sheet, isWide ? [styles.dialog, { maxWidth: width }] : { paddingBottom: insets.bottom }]}>
        <Row style={styles.header}>
          <Text variant="heading" level={2} grow>
            {title}
          </Text>
          <IconButton icon="close" label={t('common.close')} tone="muted" onPress={onClose} />
        </Row>
        <SheetScroll contentContainerStyle={styles.body}>{children}</SheetScroll>
        {footer && (
          <StretchContext value={!isWide}>
            <Row style={styles.footer}>{footer}</Row>
          </StretchContext>
        )}
      </View>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center' },
  sheet: {
    ...hairline,
    width: '100%',
    maxWidth: 640,
    maxHeight: '92%',
    backgroundColor: colors.card,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
  },
  dialog: { borderRadius: radius.hero },
  header: { paddingLeft: space.xl, paddingRight: space.sm, paddingTop: space.md },
  body: { gap: space.lg, padding: space.xl, paddingTop: space.sm },
  footer: { flexWrap: 'wrap', justifyContent: 'flex-end', padding: space.xl, paddingTop: space.xs },
});

export default SheetPanel;
