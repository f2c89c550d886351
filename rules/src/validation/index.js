export { check } from './check.js';
export * from './fields.js';
