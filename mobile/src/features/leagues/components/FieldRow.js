import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../../components';

/** Form fields side by side in equal columns, which wrap when narrower than `minWidth`. */
const FieldRow = ({ minWidth = 140, children }) => (
  <Row wrap gap="md" align="flex-start">
    {Children.map(children, child => (
      <View style={[styles.cell, { flexBasis: minWidth }]}>{child}</View>
    ))}
  </Row>
);

const styles = StyleSheet.create({ cell: { flexGrow: 1 } });

export default FieldRow;
