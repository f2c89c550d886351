import { fold } from '@pinnie/rules/text';
import { sql } from 'kysely';
import { containing } from '../../platform/database.js';

const MAX_SEARCH_TERMS = 5;
const TRIGRAM_LENGTH = 3;
const TERM_SEPARATOR = /[\s,.'’-]+/;

/**
 * A condition on `users as u`: the name contains every term of `text` in any order, ignoring case, accents and
 * punctuation, or the email address starts with `text`.
 */
export function matchPlayerSearch(text) {
  const foldedText = fold(text);
  const terms = foldedText.split(TERM_SEPARATOR).filter(Boolean).slice(0, MAX_SEARCH_TERMS);
  if (terms.length === 0) return sql`false`;
  const nameConditions = terms.map(term => sql`u.search_name like ${containing(term)}`);
  const emailPrefixPattern = containing(foldedText).slice(1);
  const condition = sql`(${sql.join(nameConditions, sql` and `)} or u.email like ${emailPrefixPattern})`;
  if (terms.every(term => term.length < TRIGRAM_LENGTH)) return condition;

  // The subquery forces the trigram indexes. Otherwise a cached plan for a sorted page scans every user by name.
  return sql`u.id = any(array(select u.id from users u where ${condition}))`;
}
