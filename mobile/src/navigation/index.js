export { go, goBack } from './go';
export { useIsShown } from './ShownContext';
export { useParam } from './useParam';
