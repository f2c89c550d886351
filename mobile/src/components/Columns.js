import { StyleSheet } from 'react-native';
import { sizes } from '../theme/theme';
import { useLayout } from '../theme/useLayout';
import Stack from './Stack';

/** A main column with a `side` one beside it on a desktop. On a phone the side comes after, or before if `sideFirst`. */
const Columns = ({ side, sideWidth = sizes.side, sideFirst, children }) => {
  const { isWide } = useLayout();
  const sideColumn = side && (
    <Stack gap="lg" style={isWide && { width: sideWidth }}>
      {side}
    </Stack>
  );
  return (
    <Stack gap={isWide ? 'xl' : 'lg'} style={isWide && styles.beside}>
      {sideFirst && sideColumn}
      <Stack gap="lg" grow={isWide}>
        {children}
      </Stack>
      {!sideFirst && sideColumn}
    </Stack>
  );
};

const styles = StyleSheet.create({ beside: { flexDirection: 'row', alignItems: 'flex-start' } });

export default Columns;
