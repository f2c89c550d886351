import { Suspense, lazy, useEffect, useState } from 'react';
import { DeviceEventEmitter } from 'react-native';
import { useIsAdmin } from '../../../api';
import { useKeys } from '../../../services/useKeys';

const SearchSheet = lazy(() => import('./SearchSheet'));
const OPEN_SEARCH_EVENT = 'openConsoleSearch';

export const openSearch = () => DeviceEventEmitter.emit(OPEN_SEARCH_EVENT);

/** Hosts the admin search sheet, which Ctrl K, Cmd K and `openSearch` open from any screen. */
const ConsoleShortcuts = () => {
  const isAdmin = useIsAdmin();
  const [isOpen, setOpen] = useState(false);

  useKeys(event => {
    if (!(event.ctrlKey || event.metaKey) || event.key?.toLowerCase() !== 'k') return;
    event.preventDefault();
    setOpen(true);
  }, isAdmin);

  useEffect(() => {
    const subscription = DeviceEventEmitter.addListener(OPEN_SEARCH_EVENT, () => setOpen(true));
    return () => subscription.remove();
  }, []);

  return <Suspense>{isOpen && <SearchSheet onClose={() => setOpen(false)} />}</Suspense>;
};

export default ConsoleShortcuts;
