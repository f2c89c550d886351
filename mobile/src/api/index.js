export { useDownload, usePreview, useRequest } from './direct';
export { useIsAdmin, useIsOffline, useMe } from './me';
export { useList, useRead } from './reads';
export { useRuntime } from './RuntimeContext';
export { useSend, useWaiting } from './writes';
