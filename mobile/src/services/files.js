import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { toBase64 } from '../utils/dataUrl';

/**
 * Opens the share sheet for `dataUrl` as a file called `name`. `filenames` is used verbatim on both platforms, whereas
 * the singular `filename` gets an extension only on Android.
 */
export const saveFile = (name, dataUrl) =>
  Share.open({ urls: [dataUrl], filenames: [name], failOnCancel: false, useInternalStorage: true });

/** Opens the system's file picker. Returns `{ name, base64 }`, or null if it was canceled. */
export async function pickFile() {
  try {
    const [file] = await pick();
    const name = file.name ?? 'import';
    const [copy] = await keepLocalCopy({ files: [{ uri: file.uri, fileName: name }], destination: 'cachesDirectory' });
    if (copy.status === 'error') throw new Error(copy.copyError);
    const response = await fetch(copy.localUri);
    return { name, base64: await toBase64(await response.blob()) };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
