import { useWindowDimensions } from 'react-native';
import { sizes } from './theme';

/** `isWide` is the desktop layout: a rail, columns, tables and dialogs. */
export const useLayout = () => {
  const { width, height } = useWindowDimensions();
  return { width, height, isWide: width >= sizes.desktop };
};
