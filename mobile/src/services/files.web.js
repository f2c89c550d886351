import { toBase64 } from '../utils/dataUrl';

export const saveFile = async (name, dataUrl) =>
  Object.assign(document.createElement('a'), { href: dataUrl, download: name }).click();

export async function pickFile() {
  const input = Object.assign(document.createElement('input'), { type: 'file', accept: '.csv,.tsv,.txt,.xlsx' });
  const file = await new Promise(resolve => {
    input.onchange = () => resolve(input.files[0]);
    input.oncancel = () => resolve(null);
    input.click();
  });
  return file && { name: file.name, base64: await toBase64(file) };
}
