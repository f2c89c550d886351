import orderBy from 'lodash/orderBy';
import { ProgressBar, Row, Stack, Text } from '../../../components';
import { useFormat } from '../../../i18n/useFormat';
import { colors } from '../../../theme/theme';
import { formatField } from '../reportFields';

/** Horizontal bars for the largest values of `field` in `rows`. */
const RankedBars = ({ rows, field, maxBarCount }) => {
  const format = useFormat();
  const ranked = orderBy(rows, row => row[field] ?? 0, 'desc').slice(0, maxBarCount);
  const maxValue = ranked[0]?.[field];
  return ranked.map(row => (
    <Stack key={row.key ?? row.name} gap="xs">
      <Row>
        <Text lines={1} grow>
          {row.name}
        </Text>
        <Text variant="strong">{formatField(row, field, format)}</Text>
      </Row>
      <ProgressBar
        label={row.name}
        share={maxValue ? row[field] / maxValue : 0}
        color={row[field] === maxValue ? colors.accent : colors.muted}
        trackColor={colors.raised}
        height={8}
      />
    </Stack>
  ));
};

export default RankedBars;
