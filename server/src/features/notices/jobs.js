import { deliverQueued } from './deliver.js';

export const sweeps = {
  deliver_push: parts => deliverQueued(parts, 'push'),
  deliver_email: parts => deliverQueued(parts, 'email'),
};
