import orderBy from 'lodash/orderBy.js';
import { id, record } from '../validation/index.js';

export const POLL_MINUTES = 24 * 60;

export const voteSchema = record({ nomineeId: id().required() });

/** The `nominees` with the highest `voteCount`. A tie goes to the higher `fantasy` score, and is shared after that. */
export function selectPollWinners(nominees) {
  const [leader] = orderBy(nominees, ['voteCount', 'fantasy'], ['desc', 'desc']);
  return nominees.filter(({ voteCount, fantasy }) => voteCount === leader.voteCount && fantasy === leader.fantasy);
}
