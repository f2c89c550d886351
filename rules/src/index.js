export { planSeason } from './schedule/planner/planSeason.js';
export { rankTeams } from './standings/index.js';
