import { createHmac, randomInt } from 'node:crypto';

/** A hash of `text` that only this installation can make. `purpose` keeps hashes made for different jobs apart. */
export const keyedHash = (settings, purpose, text) =>
  createHmac('sha256', settings.tokenSecret).update(`${purpose}:${text}`).digest('base64url');

export const randomCode = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');
