const IMAGE_WIDTH = 1080;

// Calls html2canvas directly, since react-native-view-shot has no scale option and would give a desktop a 340 px image.
export async function captureImage(element) {
  const { default: html2canvas } = await import('html2canvas-pro');
  const scale = IMAGE_WIDTH / element.offsetWidth;
  const canvas = await html2canvas(element, { scale, backgroundColor: null, logging: false });
  return canvas.toDataURL('image/png');
}
