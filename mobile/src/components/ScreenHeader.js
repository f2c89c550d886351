import { StyleSheet } from 'react-native';
import { sizes, space } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import BackButton from './BackButton';
import { StretchContext } from './Button';
import Row from './Row';
import Stack from './Stack';
import Text from './Text';

const ScreenHeader = ({ title, eyebrow, subtitle, badge, icons, actions, large }) => {
  const { isWide, isCompact } = useLayout();
  return (
    <Stack>
      <Row gap="xs" style={styles.bar}>
        <BackButton style={styles.back} />
        <Stack gap="none" style={styles.titles}>
          {Boolean(eyebrow) && (
            <Text variant="caption" tone="muted" lines={1}>
              {eyebrow}
            </Text>
          )}
          <Row>
            <Text variant={isWide || large ? 'title' : 'heading'} level={1} lines={2}>
              {title}
            </Text>
            {badge}
          </Row>
          {Boolean(subtitle) && (
            <Text variant={isWide ? 'body' : 'caption'} tone="muted">
              {subtitle}
            </Text>
          )}
        </Stack>
        {isWide && actions && (
          <Row wrap style={styles.actions}>
            {actions}
          </Row>
        )}
        {icons}
      </Row>
      {!isWide && actions && (
        <Row wrap>
          <StretchContext value={isCompact}>{actions}</StretchContext>
        </Row>
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  bar: { minHeight: sizes.touch },
  back: { marginLeft: -space.md },
  titles: { flex: 1, minWidth: '30%' },
  actions: { justifyContent: 'flex-end' },
});

export default ScreenHeader;
