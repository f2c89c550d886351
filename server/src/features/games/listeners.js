import { prepareFormerPlayerRows } from './formerPlayers.js';

export default { deletingAccount: prepareFormerPlayerRows };
