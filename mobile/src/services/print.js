import { toDataUrl } from '../utils/dataUrl';
import { toPrintable } from '../utils/printable';
import { saveFile } from './files';

/** Prints a document, as `toPrintable` describes it. A phone prints from its share sheet. */
export const printDocument = async printout =>
  saveFile('pinnie.html', await toDataUrl(new Blob([toPrintable(printout)], { type: 'text/html' })));
