import { useLayout } from '../../theme/useLayout';

const MIN_WINDOW_WIDTH = 1360;

/** Whether the main column, beside the rail and the card, has room for a chart or table wider than a phone's. */
export const useHasWideColumn = () => useLayout().width >= MIN_WINDOW_WIDTH;
