import { flag, record } from '../validation/index.js';

/** The most teams that a user can follow in unfinished leagues. */
export const MAX_FOLLOWED_TEAMS = 30;

export const followSchema = record({ isFollowing: flag().required() });
