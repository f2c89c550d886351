import { Children, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '../theme/theme';

/** Equal cells: `columns` of them in a row, or as many as fit at `min` px each. */
const Grid = ({ min = 320, columns, gap = 'md', children }) => {
  const [width, setWidth] = useState(0);
  const count = columns ?? Math.max(1, Math.floor(width / (min + space[gap])));
  const cell = { width: `${100 / count}%`, padding: space[gap] / 2 };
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
