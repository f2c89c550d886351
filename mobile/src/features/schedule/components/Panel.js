import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button, Card, Icon, Stack, Tap, Text } from '../../../components';
import { sizes, space } from '../../../theme/theme';

const INITIAL_ROW_COUNT = 3;
const ROW_COUNT_STEP = 20;

const Panel = ({ title, children, ...props }) => (
  <Card gap="sm" {...props}>
    <Text variant="heading" level={2}>
      {title}
    </Text>
    {children}
  </Card>
);

/** Compact rows, each `{ key, title, subtitle }` with `to` or `onPress`. A long list starts collapsed. */
export const PanelRows = ({ rows }) => {
  const { t } = useTranslation();
  const [shownCount, setShownCount] = useState(INITIAL_ROW_COUNT);
  // One more row takes no more room than the button would.
  const shownRows = rows.length > shownCount + 1 ? rows.slice(0, shownCount) : rows;
  return (
    <Stack gap="xs">
      {shownRows.map(({ key, title, subtitle, ...props }) => (
        <Tap key={key} style={styles.row} {...props}>
          <Stack gap="none" grow>
            <Text variant="strong">{title}</Text>
            <Text variant="caption" tone="muted">
              {subtitle}
            </Text>
          </Stack>
          <Icon name="chevron-right" tone="muted" />
        </Tap>
      ))}
      {rows.length > shownRows.length && (
        <Button kind="quiet" label={t('common.showMore')} onPress={() => setShownCount(shownCount + ROW_COUNT_STEP)} />
      )}
    </Stack>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.xs, minHeight: sizes.touch },
});

export default Panel;
