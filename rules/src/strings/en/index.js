import accounts from '../../accounts/strings.en.js';
import awards from '../../awards/strings.en.js';
import closures from '../../closures/strings.en.js';
import games from '../../games/strings.en.js';
import groups from '../../groups/strings.en.js';
import imports from '../../imports/strings.en.js';
import leagues from '../../leagues/strings.en.js';
import playoffs from '../../playoffs/strings.en.js';
import schedule from '../../schedule/strings.en.js';
import sports from '../../sports/strings.en.js';
import validation from '../../validation/strings.en.js';
import venues from '../../venues/strings.en.js';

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
