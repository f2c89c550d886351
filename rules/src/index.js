export { rankTeams } from './standings/index.js';
