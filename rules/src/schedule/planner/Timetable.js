import { WEIGHTS } from '../objective.js';
import { NONE } from './buildModel.js';

/** An assignment of games to slots, with the counters from which `costs.js` prices a change in constant time. */
export class Timetable {
  constructor(model) {
    this.model = model;
    this.weights = { ...WEIGHTS };
    this.gameSlot = new Int32Array(model.gameCount).fill(NONE);
    this.slotGame = new Int32Array(model.slotCount).fill(NONE);
    // The number of games in a slot or in one that overlaps it at the same venue.
    this.slotLoad = new Int16Array(model.slotCount);
    // A linked list of each team's games on each day. Node `2 * game` is its first team's, and the next its second's.
    this.dayHead = new Int32Array(model.teamCount * model.dayCount).fill(NONE);
    this.nextNode = new Int32Array(2 * model.gameCount);
    // The union of the time masks of each team's games on each day.
    this.dayMask = new Int32Array(model.teamCount * model.dayCount);
    this.weekGameCount = new Int16Array(model.teamCount * model.weekCount);
    this.lateGameCount = new Int16Array(model.teamCount);
    model.fixedSlot.forEach((slot, game) => slot !== NONE && this.insertGame(game, slot));
  }

  /** Returns the number of `team`'s games that overlap `slot`. */
  countOverlaps(team, slot) {
    const { canUseMasks, dayCount, slotDay, slotMask } = this.model;
    const mayOverlap = (this.dayMask[team * dayCount + slotDay[slot]] & slotMask[slot]) !== 0 || !canUseMasks;
    return mayOverlap ? this.scanOverlaps(team, slot) : 0;
  }

  scanOverlaps(team, slot) {
    const { dayCount, overnightSpan, slotDay, slotStart, slotEnd } = this.model;
    const dayIndex = team * dayCount + slotDay[slot];
    let count = 0;
    for (let index = dayIndex - overnightSpan; index <= dayIndex + overnightSpan; index++) {
      for (let node = this.dayHead[index]; node !== NONE; node = this.nextNode[node]) {
        const otherSlot = this.gameSlot[node >> 1];
        if (slotStart[otherSlot] < slotEnd[slot] && slotStart[slot] < slotEnd[otherSlot]) count++;
      }
    }
    return count;
  }

  /** Returns the game that keeps `slot` from being free, if there is exactly one and it may move; otherwise NONE. */
  findBlocker(slot) {
    if (this.slotLoad[slot] !== 1) return NONE;
    let blocker = this.slotGame[slot];
    for (let index = 0; blocker === NONE; index++) blocker = this.slotGame[this.model.slotConflicts[slot][index]];
    return this.model.fixedSlot[blocker] === NONE ? blocker : NONE;
  }

  insertGame(game, slot) {
    this.gameSlot[game] = slot;
    this.slotGame[slot] = game;
    this.addSlotLoad(slot, 1);
    this.attachNode(2 * game, this.model.firstTeam[game], slot);
    this.attachNode(2 * game + 1, this.model.secondTeam[game], slot);
  }

  removeGame(game) {
    const slot = this.gameSlot[game];
    this.gameSlot[game] = NONE;
    this.slotGame[slot] = NONE;
    this.addSlotLoad(slot, -1);
    this.detachNode(2 * game, this.model.firstTeam[game], slot);
    this.detachNode(2 * game + 1, this.model.secondTeam[game], slot);
  }

  /** Returns the first `count` of `games` to the matching entries of `slots`. */
  restoreSlots(games, slots, count) {
    for (let index = 0; index < count; index++) {
      if (this.gameSlot[games[index]] !== NONE && this.gameSlot[games[index]] !== slots[index])
        this.removeGame(games[index]);
    }
    for (let index = 0; index < count; index++) {
      if (this.gameSlot[games[index]] !== slots[index]) this.insertGame(games[index], slots[index]);
    }
  }

  addSlotLoad(slot, change) {
    const conflicts = this.model.slotConflicts[slot];
    this.slotLoad[slot] += change;
    for (let index = 0; index < conflicts.length; index++) this.slotLoad[conflicts[index]] += change;
  }

  attachNode(node, team, slot) {
    const { dayCount, weekCount, slotDay, slotWeek, slotIsLate, slotMask } = this.model;
    const dayIndex = team * dayCount + slotDay[slot];
    this.nextNode[node] = this.dayHead[dayIndex];
    this.dayHead[dayIndex] = node;
    this.dayMask[dayIndex] |= slotMask[slot];
    this.weekGameCount[team * weekCount + slotWeek[slot]]++;
    this.lateGameCount[team] += slotIsLate[slot];
  }

  detachNode(node, team, slot) {
    const { dayCount, weekCount, slotDay, slotWeek, slotIsLate, slotMask } = this.model;
    const dayIndex = team * dayCount + slotDay[slot];
    let previous = this.dayHead[dayIndex];
    if (previous === node) this.dayHead[dayIndex] = this.nextNode[node];
    else {
      while (this.nextNode[previous] !== node) previous = this.nextNode[previous];
      this.nextNode[previous] = this.nextNode[node];
    }
    this.dayMask[dayIndex] = 0;
    for (let other = this.dayHead[dayIndex]; other !== NONE; other = this.nextNode[other]) {
      this.dayMask[dayIndex] |= slotMask[this.gameSlot[other >> 1]];
    }
    this.weekGameCount[team * weekCount + slotWeek[slot]]--;
    this.lateGameCount[team] -= slotIsLate[slot];
  }
}
