import { bool, text } from '../../platform/reply.js';

export const schoolReply = { id: text, name: text, timezone: text, domains: [text], isOpen: bool };
