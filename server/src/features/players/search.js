import { fold } from '@pinnie/rules/text';
import { sql } from 'kysely';
import { containing } from '../../platform/database.js';

const MAX_SEARCH_TERMS = 5;
const TRIGRAM_LENGTH = 3;
const MAX_CODE_POINT = '\u{10FFFF}';
const TERM_SEPARATOR = /[\s,.'’-]+/;

// A range, because a cached plan cannot use a B-tree index for `like` with a parameter.
const matchEmailStart = text => sql`u.email collate "C" between ${text} and ${text + MAX_CODE_POINT}`;

/** A trigram index finds a term shorter than a trigram only at the start of a word. */
const matchWordStart = term =>
  sql`(u.search_name like ${containing(term).slice(1)} or u.search_name like ${containing(` ${term}`)})`;

/**
 * A condition on `users as u`: the name contains every term of `text` in any order, ignoring case, accents and
 * punctuation, or with `includesEmail` the email address starts with `text`. If every term has one or two letters, the
 * first must start a word.
 */
export function matchPlayerSearch(text, { includesEmail = true } = {}) {
  const foldedText = fold(text);
  const terms = foldedText.split(TERM_SEPARATOR).filter(Boolean).slice(0, MAX_SEARCH_TERMS);
  if (terms.length === 0) return sql`false`;
  const nameConditions = terms.map(term => sql`u.search_name like ${containing(term)}`);
  if (terms.every(term => term.length < TRIGRAM_LENGTH)) nameConditions[0] = matchWordStart(terms[0]);
  const emailCondition = includesEmail ? matchEmailStart(foldedText) : sql`false`;
  const condition = sql`${sql.join(nameConditions, sql` and `)} or ${emailCondition}`;

  // The subquery forces the trigram indexes. Otherwise a cached plan for a sorted page scans every user by name.
  return sql`u.id = any(array(select u.id from users u where ${condition}))`;
}

/** As `matchPlayerSearch`, for students, who must not learn anyone's email address. */
export const matchPlayerName = text => matchPlayerSearch(text, { includesEmail: false });
