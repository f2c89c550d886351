import { deliver } from './deliver.js';

export const sweeps = {
  deliver_push: parts => deliver(parts, 'push'),
  deliver_email: parts => deliver(parts, 'email'),
};
