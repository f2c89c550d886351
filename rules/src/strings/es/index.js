import accounts from '../../accounts/strings.es.js';
import awards from '../../awards/strings.es.js';
import closures from '../../closures/strings.es.js';
import games from '../../games/strings.es.js';
import groups from '../../groups/strings.es.js';
import imports from '../../imports/strings.es.js';
import leagues from '../../leagues/strings.es.js';
import playoffs from '../../playoffs/strings.es.js';
import schedule from '../../schedule/strings.es.js';
import sports from '../../sports/strings.es.js';
import validation from '../../validation/strings.es.js';
import venues from '../../venues/strings.es.js';

export default {
  accounts,
  awards,
  closures,
  games,
  groups,
  imports,
  leagues,
  playoffs,
  schedule,
  sports,
  validation,
  venues,
};
