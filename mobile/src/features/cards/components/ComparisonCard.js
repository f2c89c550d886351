import { StyleSheet, View } from 'react-native';
import { Card, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors, radius } from '../../../theme/theme';

const PLAYER_COLORS = [colors.accent, colors.info];

const ComparisonRow = ({ label, values, decimals = 0 }) => {
  const format = useFormat();
  const texts = values.map(value => format.number(value, decimals));
  const weights = values.map(value => Math.max(value ?? 0, 0));
  const totalWeight = weights[0] + weights[1];
  const isLeading = index => texts[0] !== texts[1] && values[index] > values[1 - index];
  const [firstValue, secondValue] = texts.map((text, index) => (
    <Text
      variant="heading"
      color={isLeading(index) ? PLAYER_COLORS[index] : colors.text}
      align={index ? 'right' : 'left'}
      style={styles.value}
    >
      {text}
    </Text>
  ));
  const getBarStyle = index => ({
    flexGrow: totalWeight ? weights[index] / totalWeight : 0.5,
    backgroundColor: isLeading(index) ? PLAYER_COLORS[index] : colors.track,
  });

  return (
    <Stack accessible gap="xs">
      <Row>
        {firstValue}
        <Text tone="muted" align="center" grow>
          {label}
        </Text>
        {secondValue}
      </Row>
      <Row gap="xs">
        <View style={[styles.bar, getBarStyle(0)]} />
        <View style={[styles.bar, getBarStyle(1)]} />
      </Row>
    </Stack>
  );
};

/** Each of `rows` is `{ label, values, decimals }`, with the signed-in user's value first. */
const ComparisonCard = ({ title, rows }) => (
  <Card>
    <Text variant="heading" level={2} align="center">
      {title}
    </Text>
    {rows.map(row => (
      <ComparisonRow key={row.label} {...row} />
    ))}
  </Card>
);

const styles = StyleSheet.create({
  value: { minWidth: 52 },
  bar: { height: 4, minWidth: 4, borderRadius: radius.pill },
});

export default ComparisonCard;
