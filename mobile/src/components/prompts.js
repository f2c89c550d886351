let shown = { toast: null, question: null, update: null };
const listeners = new Set();
let toastCount = 0;

/** What `PromptHost` draws. */
export const prompts = {
  read: () => shown,
  set(change) {
    shown = { ...shown, ...change };
    listeners.forEach(listener => listener());
  },
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

/** A quiet snackbar, optionally with one `{ label, onPress }`. */
export const toast = (message, action) => prompts.set({ toast: { id: ++toastCount, message, action } });

/** Asks `{ title, body, action, cancel, isDestructive }` and resolves to whether the person agreed. */
export const confirm = question => new Promise(resolve => prompts.set({ question: { ...question, resolve } }));

/** Shows `{ title, body }` until it is closed: for something that explains itself when tapped. */
export const explain = ({ title, body }) => confirm({ title, body });

export const offerUpdate = install => prompts.set({ update: install });
