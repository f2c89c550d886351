import deburr from 'lodash/deburr.js';

/** Text as it is compared in a search or an import: without case, accents or extra spaces. */
export const fold = text => deburr(text.normalize('NFD')).toLowerCase().replace(/\s+/g, ' ').trim();

/** Up to two capitals that stand for a name on a pinnie. */
export function initialsOf(name) {
  const words = name.match(/[\p{L}\p{N}][\p{L}\p{N}'’]*/gu) ?? [name];
  const telling = words.length > 1 && /^(the|los|las)$/i.test(words[0]) ? words.slice(1) : words;
  const letters = telling.length > 1 ? [telling[0], telling.at(-1)].map(word => [...word][0]) : [...telling[0]];
  return letters.slice(0, 2).join('').toUpperCase();
}
