import { Children, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/theme';

// Under 100, because Yoga's 32-bit sum of the cell widths can exceed the row's and wrap the last cell.
const ROW_PERCENT = 99.99;

/** Equal cells: `columns` of them in a row, or as many as fit at `min` px each. */
const Grid = ({ min = 320, columns, gap = 'md', children }) => {
  const [width, setWidth] = useState(0);
  const count = columns ?? Math.max(1, Math.floor(width / (min + space[gap])));
  const cell = { width: `${ROW_PERCENT / count}%`, padding: space[gap] / 2 };
  // A hidden screen measures 0, and would reflow when it is shown again.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(layout.width);
  return (
    <View style={[styles.grid, { margin: -space[gap] / 2 }]} onLayout={measure}>
      {Children.toArray(children).map(child => (
        <View key={child.key} style={cell}>
          {child}
        </View>
      ))}
    </View>
  );
};

const styles = StyleSheet.create({ grid: { flexDirection: 'row', flexWrap: 'wrap' } });

export default Grid;
