import { ScrollView, StyleSheet } from 'react-native';
import { space } from '../theme/theme';
import { useLayout } from '../theme/useLayout';

/** Children in a row that scrolls sideways. A desktop shows the scroll bar, since a mouse cannot swipe. */
const Strip = ({ gap = 'sm', ...props }) => {
  const { isWide } = useLayout();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={isWide}
      style={styles.strip}
      contentContainerStyle={{ gap: space[gap] }}
      {...props}
    />
  );
};

const styles = StyleSheet.create({ strip: { flexGrow: 0 } });

export default Strip;
