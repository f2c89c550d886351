import { useList } from '../../api';

/** Lists the schools whose names contain `q`. With `sso`, only those that have single sign-on. */
export const useSchools = (q, { sso } = {}) =>
  useList('/schools', { params: { q, sso }, keepPrevious: true, save: false });
