import leagueRoutes from './leagueRoutes.js';
import teamRoutes from './teamRoutes.js';

export default [...teamRoutes, ...leagueRoutes];
