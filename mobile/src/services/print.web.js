import { toPrintable } from '../utils/printable';

export async function printDocument(printout) {
  document.getElementById('printout')?.remove();
  const frame = Object.assign(document.createElement('iframe'), {
    id: 'printout',
    hidden: true,
    srcdoc: toPrintable(printout),
  });
  frame.onload = () => frame.contentWindow.print();
  document.body.append(frame);
}
