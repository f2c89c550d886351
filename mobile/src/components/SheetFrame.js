import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, hairline, radius, space } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import { StretchContext } from './Button';
import IconButton from './IconButton';
import Row from './Row';
import Text from './Text';

const SheetFrame = ({ title, onClose, footer, width = 520, overlay, children }) => {
  const { t } = useTranslation();
  const { isWide } = useLayout();
  const insets = useSafeAreaInsets();
  return (
    <Modal transparent statusBarTranslucent aria-label={title} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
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
          <ScrollView tabIndex={0} contentContainerStyle={styles.body} keyboardShouldPersistTaps="handled">
            {children}
          </ScrollView>
          {footer && (
            <StretchContext value={!isWide}>
              <Row style={styles.footer}>{footer}</Row>
            </StretchContext>
          )}
        </View>
      </KeyboardAvoidingView>
      {overlay}
    </Modal>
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

export default SheetFrame;
