import { choice, day, id, line, listOf, paragraph, record } from '../validation/index.js';

export const TITLE_MAX = 60;
export const BODY_MAX = 500;
export const NOTICES_PER_HOUR = 10;
export const TEMPLATES_MAX = 30;
export const CHANNELS = ['push', 'email'];

const REFERENCES = { league: id, division: id, venue: () => line(80), date: day };
export const AUDIENCE_TYPES = [...Object.keys(REFERENCES), 'everyone'];

/** `refId` is the league's or division's id, the venue's name or the day. `date` and `venue` narrow each other. */
export const audienceSchema = record({
  type: choice(AUDIENCE_TYPES).required(),
  refId: line(80).when('type', ([type], field) =>
    Object.keys(REFERENCES).includes(type) ? REFERENCES[type]().required() : field.nullable().strip(),
  ),
  date: day().nullable(),
  venue: line(80).nullable(),
}).required();

export const noticeSchema = record({
  audience: audienceSchema,
  title: line(TITLE_MAX).required(),
  body: paragraph(BODY_MAX).required(),
  channels: listOf(choice(CHANNELS), CHANNELS.length).required(),
});

export const templateSchema = noticeSchema.pick(['title', 'body']);
