import { line, paragraph, record } from '../validation/index.js';

export const MAX_WAIVER_LENGTH = 20_000;

export const waiverSchema = record({ title: line(80).required(), body: paragraph(MAX_WAIVER_LENGTH).required() });
