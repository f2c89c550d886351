import { generateDraft, resumeStalledDrafts } from './generateDraft.js';

export const jobs = { generateDraft };
export const sweeps = { resumeStalledDrafts };
