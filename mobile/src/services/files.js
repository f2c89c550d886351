import { errorCodes, keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';
import { toBase64 } from '../utils/dataUrl';

/** Hands a file, as a data URL, to the share sheet. */
export const saveFile = (name, dataUrl) =>
  Share.open({ url: dataUrl, filename: name.replace(/\.\w+$/, ''), failOnCancel: false, useInternalStorage: true });

/** Asks for a file and gives `{ name, base64 }`, or null if none was chosen. */
export async function pickFile() {
  try {
    const [{ uri, name }] = await pick();
    const [{ localUri }] = await keepLocalCopy({ files: [{ uri, fileName: name }], destination: 'cachesDirectory' });
    return { name, base64: await toBase64(await (await fetch(localUri)).blob()) };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) return null;
    throw error;
  }
}
