export { ALERT_KINDS, ALERT_SWITCHES } from './alertKinds.js';
export {
  AUDIENCE_TYPES,
  BODY_MAX,
  CHANNELS,
  NOTICES_PER_HOUR,
  TITLE_MAX,
  audienceSchema,
  noticeSchema,
} from './schemas.js';
