import type { KeyValueStorage } from '@/device/types';
import { createAsyncStorage } from '@react-native-async-storage/async-storage';

/** In a browser, a named async-storage database is IndexedDB. */
export const storage: KeyValueStorage = createAsyncStorage('soleboard');
