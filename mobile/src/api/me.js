import { useSelector } from 'react-redux';

/** The signed-in user, with their `school`, or null. */
export const useMe = () => useSelector(state => state.session.user);
export const useIsAdmin = () => useSelector(state => state.session.user?.role === 'admin');
export const useIsOffline = () => useSelector(state => state.connection.isOffline);
