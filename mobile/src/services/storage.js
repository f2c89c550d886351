import { createAsyncStorage } from '@react-native-async-storage/async-storage';

// SQLite on phones and IndexedDB on the web, where, unlike localStorage, every tab sees a write at once.
export const storage = createAsyncStorage('pinnie');
