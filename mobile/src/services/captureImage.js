import { captureRef } from 'react-native-view-shot';

/** Renders a view to a PNG data URL at the screen's pixel density. */
export const captureImage = view => captureRef(view, { format: 'png', result: 'data-uri' });
