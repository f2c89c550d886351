import { useEffect, useMemo, useRef } from 'react';
import { useSelector } from 'react-redux';
import { useIsShown } from '../navigation/ShownContext';
import { addressOf, readsApi } from './readsApi';
import { useRuntime } from './RuntimeContext';

const NO_ITEMS = [];

function useReadArguments(url, { params, topics = [], save = !params?.q }) {
  const { live } = useRuntime();
  const skip = !useIsShown() || !url;
  const topicList = topics.join(' ');
  useEffect(() => (skip || !topicList ? undefined : live.watch(topicList.split(' '))), [live, skip, topicList]);
  return [{ address: url ? addressOf(url, params) : null, topics, save }, { skip }];
}

/** The freshest of: this reply, the last one this component had, and the saved one. */
function useReadState(query, address, { keepPrevious }, fromSaved) {
  const saved = useSelector(state => state.saved[address]?.data);
  const restored = useMemo(() => saved && fromSaved(saved), [saved, fromSaved]);
  const last = useRef({});
  const error = query.isFetching ? undefined : query.error;
  const isGone = error?.status === 403 || error?.status === 404;
  const own = query.currentData ?? (last.current.address === address ? last.current.data : undefined) ?? restored;
  if (query.currentData || isGone) last.current = { address, data: isGone ? undefined : own };

  const data = isGone ? undefined : (own ?? (keepPrevious && address && !error ? last.current.data : undefined));
  const refetch = () => (query.isUninitialized ? undefined : query.refetch());
  return {
    data,
    error,
    isFresh: Boolean(query.currentData) && !query.isFetching,
    isFetching: query.isFetching,
    refetch,
  };
}

const asIs = data => data;
const asFirstPage = page => ({ pages: [page] });

/**
 * Reads one address, or nothing while `url` is null. Gives `{ data, error, isFresh, isFetching, refetch }`.
 * Options: `params`; `topics`, whose changes read it again; `save: false` to keep it off the device; and
 * `keepPrevious`, to show the last reply while one for new parameters loads.
 */
export function useRead(url, options = {}) {
  const [read, settings] = useReadArguments(url, options);
  return useReadState(readsApi.useOneQuery(read, settings), read.address, options, asIs);
}

/** As `useRead`, for a list in pages. Adds `items`, `hasMore` and `loadMore`; `data` is the first page. */
export function useList(url, options = {}) {
  const [read, settings] = useReadArguments(url, options);
  const query = readsApi.usePagesInfiniteQuery(read, settings);
  const { data, ...state } = useReadState(query, read.address, options, asFirstPage);
  const items = useMemo(() => data?.pages.flatMap(page => page.items) ?? NO_ITEMS, [data]);
  const loadMore = () => query.hasNextPage && !query.isFetching && query.fetchNextPage();
  return { ...state, data: data?.pages[0], items, hasMore: Boolean(data?.pages.at(-1).next), loadMore };
}
