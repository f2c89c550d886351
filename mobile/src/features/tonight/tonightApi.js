import { useRead } from '../../api';
import { usePolling } from '../console/usePolling';

const POLL_INTERVAL_MS = 60_000;

export const useBoard = date =>
  usePolling(
    useRead('/admin/tonight', { params: { date }, topics: ['games', 'classes', 'staff:closures', 'staff:attendance'] }),
    POLL_INTERVAL_MS,
  );

export const useTasks = () =>
  usePolling(
    useRead('/admin/tasks', {
      topics: ['games', 'leagues', 'venues', 'staff:counts', 'staff:players', 'staff:attendance'],
    }),
    POLL_INTERVAL_MS,
  );

export const useSearch = text => useRead(text ? '/admin/search' : null, { params: { q: text }, keepPrevious: true });
