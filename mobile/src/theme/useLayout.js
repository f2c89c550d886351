import { useWindowDimensions } from 'react-native';
import { sizes } from './theme';

/** `isWide` is the desktop layout: a rail, columns, tables and dialogs. `isCompact` is narrower than a tablet. */
export const useLayout = () => {
  const { width, height } = useWindowDimensions();
  return { width, height, isWide: width >= sizes.desktop, isCompact: width < sizes.narrow };
};
