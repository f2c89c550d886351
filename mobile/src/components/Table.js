import clamp from 'lodash/clamp';
import orderBy from 'lodash/orderBy';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, StyleSheet, View, useWindowDimensions } from 'react-native';
import { go } from '../navigation/go';
import { colors, maxFontScale, sizes, space, tint } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import Card from './Card';
import { FontScaleContext } from './FontScaleContext';
import Icon from './Icon';
import Tap from './Tap';
import Text from './Text';

const JUSTIFY = { left: 'flex-start', center: 'center', right: 'flex-end' };
const cellStyle = ({ width, flex = 1, align = 'left' }) => [
  styles.cell,
  width ? { width } : { flex },
  { justifyContent: JUSTIFY[align] },
];

const HeaderCell = ({ column, sort, onSort, tone }) => {
  const { t } = useTranslation();
  const isSorted = sort?.key === column.key;
  const title = (
    <Text variant="label" tone={tone} lines={2} align={column.align}>
      {column.title}
    </Text>
  );
  const next = { key: column.key, descending: isSorted ? !sort.descending : Boolean(column.align) };
  return (
    <View role="columnheader" style={cellStyle(column)}>
      {column.sortBy ? (
        <Tap label={t('common.sortBy', { column: column.title })} onPress={() => onSort(next)} style={styles.sorter}>
          {title}
          {isSorted && <Icon name={sort.descending ? 'arrow-down' : 'arrow-up'} size={14} tone={tone} />}
        </Tap>
      ) : (
        title
      )}
    </View>
  );
};

const Cell = ({ column, row, to }) => {
  const value = column.render ? column.render(row) : row[column.key];
  const content = typeof value === 'object' ? value : <Text lines={2}>{value}</Text>;
  return (
    <View role="cell" style={cellStyle(column)}>
      {to ? (
        <Tap to={to} style={styles.link}>
          {content}
        </Tap>
      ) : (
        content
      )}
    </View>
  );
};

/**
 * A column is `{ key, title, width or flex, align, render(row), wideOnly, sortBy }`. `sortBy` is a function of the row,
 * or just true when the server sorts and `sort` (`{ key, descending }`) and `onSort` are given.
 * `linkOf(row)` is the path that a row opens, and `accent` gives the header the accent color.
 */
const Table = ({ label, columns, rows, keyOf = row => row.id, linkOf, isMine, rowStyle, accent, sort, onSort }) => {
  const { isWide } = useLayout();
  const [ownSort, setOwnSort] = useState(null);
  const widthScale = clamp(useWindowDimensions().fontScale, 1, maxFontScale.compact);
  const shown = columns
    .filter(column => column && (isWide || !column.wideOnly))
    .map(column => ({ ...column, width: column.width && column.width * widthScale }));
  const linkColumn = shown.find(column => !column.width);
  const sortBy = shown.find(column => column.key === ownSort?.key)?.sortBy;
  const sorted = sortBy ? orderBy(rows, sortBy, ownSort.descending ? 'desc' : 'asc') : rows;

  return (
    <Card flush role="table" aria-label={label}>
      <FontScaleContext value={maxFontScale.compact}>
        <View role="row" style={[styles.row, styles.header, accent && styles.accentHeader]}>
          {shown.map(column => (
            <HeaderCell
              key={column.key}
              column={column}
              sort={sort ?? ownSort}
              onSort={onSort ?? setOwnSort}
              tone={accent ? 'onAccent' : 'muted'}
            />
          ))}
        </View>
        {sorted.map((row, index) => {
          const to = linkOf?.(row);
          const Line = to ? Pressable : View;
          const opens = to && { onPress: () => go(to), tabIndex: -1, accessible: false };
          return (
            <Line
              key={keyOf(row)}
              role="row"
              {...opens}
              style={[styles.row, index % 2 === 1 && styles.banded, isMine?.(row) && styles.mine, rowStyle?.(row)]}
            >
              {shown.map(column => (
                <Cell key={column.key} column={column} row={row} to={column === linkColumn ? to : undefined} />
              ))}
            </Line>
          );
        })}
      </FontScaleContext>
    </Card>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm, minHeight: 48, paddingHorizontal: space.md },
  header: { minHeight: 36, backgroundColor: colors.raised },
  accentHeader: { backgroundColor: colors.accent },
  banded: { backgroundColor: tint(colors.text, 0.025) },
  mine: { backgroundColor: tint(colors.accent, 0.08) },
  cell: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  link: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    minHeight: sizes.touch,
    paddingVertical: space.xs,
  },
  sorter: { flexDirection: 'row', flexShrink: 1, alignItems: 'center', gap: 2, minHeight: sizes.touch },
});

export default Table;
