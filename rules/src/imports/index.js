export { FILE_LIMITS, uploadedFileSchema } from './schemas.js';
