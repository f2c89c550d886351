import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import { colors } from '../theme/theme';
import Card from './Card';

/** Rows in one card, with a line between them. */
const List = ({ children }) => (
  <Card flush>
    {Children.toArray(children).map((row, index) => (
      <Fragment key={row.key}>
        {index > 0 && <Divider bold style={styles.divider} />}
        {row}
      </Fragment>
    ))}
  </Card>
);

const styles = StyleSheet.create({ divider: { backgroundColor: colors.border } });

export default List;
