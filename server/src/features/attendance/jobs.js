import { sendGameAlerts } from './gameAlerts.js';

export const sweeps = { send_game_alerts: sendGameAlerts };
