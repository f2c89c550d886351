import { NONE } from './buildModel.js';
import { INFEASIBLE, UNPLACED_COST, getInsertionCost, getSoftCost } from './costs.js';

/** Makes the changes of one move to a timetable, and records them so that a rejected move can be rolled back. */
export class Transaction {
  constructor(timetable) {
    this.timetable = timetable;
    this.games = new Int32Array(timetable.model.gameCount);
    this.originalSlots = new Int32Array(timetable.model.gameCount);
    this.isRecorded = new Uint8Array(timetable.model.gameCount);
    this.length = 0;
    this.costChange = 0;
  }

  begin() {
    for (let index = 0; index < this.length; index++) this.isRecorded[this.games[index]] = 0;
    this.length = 0;
    this.costChange = 0;
  }

  recordGame(game) {
    if (this.isRecorded[game]) return;
    this.isRecorded[game] = 1;
    this.games[this.length] = game;
    this.originalSlots[this.length++] = this.timetable.gameSlot[game];
  }

  removeGame(game) {
    const slot = this.timetable.gameSlot[game];
    if (slot === NONE) return;
    this.recordGame(game);
    this.timetable.removeGame(game);
    this.costChange += UNPLACED_COST - getSoftCost(this.timetable, game, slot);
  }

  /** Inserts the unplaced `game` unless that breaks a hard constraint. A caller that knows the `cost` may pass it. */
  tryInsert(game, slot, cost = getInsertionCost(this.timetable, game, slot)) {
    if (cost === INFEASIBLE) return false;
    this.recordGame(game);
    this.timetable.insertGame(game, slot);
    this.costChange += cost - UNPLACED_COST;
    return true;
  }

  rollBack() {
    this.timetable.restoreSlots(this.games, this.originalSlots, this.length);
  }
}
