import { useList } from '../../api';

/** `filters` holds `q` and `date`. */
export const useChangeLog = filters =>
  useList('/admin/log', { params: filters, topics: ['staff:changeLog'], keepPrevious: true });
