import { line, paragraph, record } from '../validation/index.js';

export const FILE_LIMITS = { megabytes: 2, unpackedMegabytes: 20, rows: 10_000, columns: 100 };

/** The result of the app's `pickFile`. `readTable` enforces `FILE_LIMITS`, with a message that names the limit. */
export const uploadedFileSchema = record({
  name: line(255).default(''),
  base64: paragraph(2 * FILE_LIMITS.megabytes * 2 ** 20).defined(),
});
