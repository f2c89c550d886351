import { useSyncExternalStore } from 'react';

let state = { toast: null, question: null, update: null, sheetIds: [], dockOffset: null };
const listeners = new Set();
let toastCount = 0;

function addListener(listener) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function updatePrompts(change) {
  state = { ...state, ...change };
  listeners.forEach(listener => listener());
}

/**
 * Returns what `PromptHost` renders. `sheetIds` lists the open sheets, with the topmost last. `dockOffset` is the
 * distance from the bottom of the safe area to the top of the shown screen's dock, or null without a dock.
 */
export const usePrompts = () => useSyncExternalStore(addListener, () => state);

export const useHasOpenSheet = () =>
  useSyncExternalStore(addListener, () => state.sheetIds.length > 0 || state.question !== null);

/** Returns whether a question or a later sheet is open above `sheetId`. */
export const useIsSheetCovered = sheetId =>
  useSyncExternalStore(addListener, () => state.question !== null || state.sheetIds.slice(0, -1).includes(sheetId));

/** Marks `sheetId` as open until the returned function is called. */
export function registerSheet(sheetId) {
  updatePrompts({ sheetIds: [...state.sheetIds, sheetId] });
  return () => updatePrompts({ sheetIds: state.sheetIds.filter(id => id !== sheetId) });
}

/** Shows a snackbar, optionally with one `action` of `{ label, onPress }`. */
export const toast = (message, action) =>
  updatePrompts({ toast: { id: ++toastCount, message, action, sheetIds: state.sheetIds } });

/** Asks `{ title, body, action, cancel, isDestructive }` and resolves to whether the person agreed. */
export const confirm = question => new Promise(resolve => updatePrompts({ question: { ...question, resolve } }));

/** Shows `{ title, body }` until it is closed: for something that explains itself when tapped. */
export const explain = ({ title, body }) => confirm({ title, body });

export const offerUpdate = install => updatePrompts({ update: install });
