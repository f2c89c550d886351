/** Calls `handler(event)` for each key pressed while `isActive`. A phone has no keys to listen to. */
export const useKeys = (_handler, _isActive) => {};
