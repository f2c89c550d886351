export { applyKeyPress, listKeypadKeys, revertKeyPress } from './keypad.js';
export { createRestoreChange } from './restore.js';
export { parseResultInput } from './resultInput.js';
