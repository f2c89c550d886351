export { ALERT_KINDS, ALERT_SWITCHES } from './alertKinds.js';
export {
  AUDIENCE_TYPES,
  BODY_MAX,
  CHANNELS,
  NOTICES_PER_HOUR,
  TEMPLATES_MAX,
  TITLE_MAX,
  audienceSchema,
  noticeSchema,
  templateSchema,
} from './schemas.js';
