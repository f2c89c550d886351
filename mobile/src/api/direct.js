import { useCallback, useEffect, useState } from 'react';
import { useSelector } from 'react-redux';
import { saveFile } from '../services/files';
import { toDataUrl } from '../utils/dataUrl';
import { useRuntime } from './RuntimeContext';

const TYPING_PAUSE_MS = 200;

/** Gives `request({ method, url, data })`, for calls that are never stored: passwords, codes, files and previews. */
export const useRequest = () => useRuntime().request;

/**
 * Posts `body` whenever it changes, unless it is null, and gives `{ data, error, isFetching, refetch }`.
 * While `isFetching`, `data` is still that of the body before.
 */
export function usePreview(url, body) {
  const request = useRequest();
  const isOffline = useSelector(state => state.connection.isOffline);
  const [attempt, setAttempt] = useState(0);
  const [answer, setAnswer] = useState({});
  const json = body ? JSON.stringify(body) : null;

  useEffect(() => {
    if (!json) return undefined;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      const result = await request({ method: 'POST', url, data: JSON.parse(json) }).then(
        data => ({ data }),
        error => ({ error }),
      );
      if (isCurrent) setAnswer({ ...result, json });
    }, TYPING_PAUSE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [request, url, json, attempt, isOffline]);

  const { data, error } = json ? answer : {};
  return {
    data,
    error,
    isFetching: Boolean(json) && answer.json !== json,
    refetch: () => setAttempt(count => count + 1),
  };
}

/** Gives `download(name, url, params)`, which saves a route's file on the web and shares it on a phone. */
export function useDownload() {
  const request = useRequest();
  return useCallback(
    async (name, url, params) => saveFile(name, await toDataUrl(await request({ url, params, responseType: 'blob' }))),
    [request],
  );
}
