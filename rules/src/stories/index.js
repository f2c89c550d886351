export * from './recap.js';
export * from './votes.js';
