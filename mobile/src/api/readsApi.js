import { createApi } from '@reduxjs/toolkit/query/react';
import { replyDropped, replySaved } from '../store/savedSlice';

/** A read's address with its parameters in a fixed order, which is also its key in the saved data. */
export function addressOf(url, params = {}) {
  const given = Object.entries(params).filter(([, value]) => value != null && value !== '');
  const query = given.sort().map(([name, value]) => `${name}=${encodeURIComponent(value)}`);
  return query.length ? `${url}?${query.join('&')}` : url;
}

async function baseQuery({ address, cursor, save }, { extra, dispatch, getState }) {
  const owner = getState().session.user?.id;
  try {
    const data = await extra.request({ url: address, params: cursor ? { cursor } : undefined });
    if (save && !cursor && owner && getState().session.user?.id === owner) dispatch(replySaved(address, data));
    return { data };
  } catch (error) {
    if (error.status === 403 || error.status === 404) dispatch(replyDropped(address));
    return { error: { status: error.status, code: error.code, message: error.message } };
  }
}

export const topicTags = topics => topics.map(id => ({ type: 'Topic', id }));
const providesTags = (_data, _error, { topics }) => topicTags(['anything', ...topics]);

/** Every read is one of two endpoints. Its tags are the topics whose changes make it stale. */
export const readsApi = createApi({
  reducerPath: 'reads',
  baseQuery,
  tagTypes: ['Topic'],
  refetchOnMountOrArgChange: true,
  endpoints: build => ({
    one: build.query({ query: read => read, providesTags }),
    pages: build.infiniteQuery({
      infiniteQueryOptions: { initialPageParam: '', getNextPageParam: lastPage => lastPage.next },
      query: ({ queryArg, pageParam }) => ({ ...queryArg, cursor: pageParam }),
      providesTags,
    }),
  }),
});
