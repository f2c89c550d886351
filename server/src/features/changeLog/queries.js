import { LANGUAGES } from '@pinnie/rules/accounts';
import { fold } from '@pinnie/rules/text';
import { dayBounds } from '@pinnie/rules/time';
import { sql } from 'kysely';
import { containing } from '../../platform/database.js';
import { loadStrings } from '../../platform/language.js';
import { page } from '../../platform/paging.js';

const MAX_SEARCH_WORDS = 8;

/** Flattens nested strings to `{ key, text }`, without plural suffixes in `key` or placeholders in `text`. */
const flattenTemplates = (strings, prefix = '') =>
  Object.entries(strings).flatMap(([name, value]) =>
    typeof value === 'string'
      ? { key: prefix + name.replace(/_(zero|one|many|other)$/, ''), text: fold(value.replace(/\{\{.*?\}\}/g, ' ')) }
      : flattenTemplates(value, `${prefix}${name}.`),
  );

const TEMPLATES = {};
for (const language of LANGUAGES) TEMPLATES[language] = flattenTemplates(await loadStrings(language));

/** An entry is translated on read, so `word` may be in its template, in its details or in a person's name. */
function matchWord(ctx, word) {
  const keys = TEMPLATES[ctx.language].filter(({ text }) => text.includes(word)).map(({ key }) => key);
  const userIds = sql`array(select id from users where search_name like ${containing(word)})`;
  return sql`(
    c.message = any(${keys}) or c.search_text like ${containing(word)}
    or c.actor_id = any(${userIds}) or c.subject_id = any(${userIds})
  )`;
}

function formatEntry({ t }, entry) {
  const actor = entry.actorName ?? t('changeLog.unknownActor');
  const subject = entry.subjectName ?? t('changeLog.unknownSubject');
  return { ...entry, id: String(entry.id), text: t(entry.message, { ...entry.details, actor, subject }) };
}

export async function listChanges(ctx, { q = '', date, ...paging }) {
  let entries = ctx.db
    .selectFrom('changeLog as c')
    .leftJoin('users as actor', 'actor.id', 'c.actorId')
    .leftJoin('users as subject', 'subject.id', 'c.subjectId')
    .select(['c.id', 'c.message', 'c.details', 'c.link', 'c.createdAt'])
    .select(['actor.displayName as actorName', 'actor.jerseyColor as actorColor', 'subject.displayName as subjectName'])
    .where('c.schoolId', '=', ctx.schoolId);
  if (date) {
    const { from, to } = dayBounds(date, ctx.school.timezone);
    entries = entries.where('c.createdAt', '>=', from).where('c.createdAt', '<', to);
  }
  const words = fold(q).split(' ').filter(Boolean).slice(0, MAX_SEARCH_WORDS);
  for (const word of words) entries = entries.where(matchWord(ctx, word));

  const { items, next } = await page(entries, paging, { by: ['c.createdAt', 'c.id'], direction: 'desc' });
  return { items: items.map(entry => formatEntry(ctx, entry)), next };
}
