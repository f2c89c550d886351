import { useList } from '../../api';

export const useSchools = q => useList('/schools', { params: { q }, keepPrevious: true, save: false });
