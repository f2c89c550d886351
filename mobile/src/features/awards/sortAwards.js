import { TIERS } from '@pinnie/rules/awards';
import sortBy from 'lodash/sortBy';

const KINDS = ['trophy', 'honor', 'achievement'];

/** Trophies first, then honors, then achievements from gold to bronze. */
export const sortByPrestige = awards =>
  sortBy(awards, [award => KINDS.indexOf(award.kind), award => -TIERS.indexOf(award.tier)]);
