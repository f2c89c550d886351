import { sendGameAlerts } from './gameAlerts.js';

export const sweeps = { sendGameAlerts };
