import { deliverQueued } from './deliver.js';

export const sweeps = {
  deliver_push: (parts, _payload, shutdownSignal) => deliverQueued(parts, 'push', shutdownSignal),
  deliver_email: (parts, _payload, shutdownSignal) => deliverQueued(parts, 'email', shutdownSignal),
};
