import kebabCase from 'lodash/kebabCase';
import { useRef } from 'react';
import { captureImage } from '../../services/captureImage';
import { saveFile } from '../../services/files';

/** Returns `posterRef` for a `Poster`, and `sharePoster()`, which opens the share sheet or downloads the image. */
export function usePosterShare(title) {
  const posterRef = useRef(null);
  const sharePoster = async () => saveFile(`pinnie-${kebabCase(title)}.png`, await captureImage(posterRef.current));
  return { posterRef, sharePoster };
}
