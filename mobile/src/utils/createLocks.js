/** Gives `withLock(name, work)`, which runs the works of one name one after another. */
export function createLocks() {
  const tails = {};
  return (name, work) => {
    const result = (tails[name] ?? Promise.resolve()).then(work);
    tails[name] = result.catch(() => {});
    return result;
  };
}
