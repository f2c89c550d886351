import { mailCode } from './codes.js';

export const jobs = { mailCode };
