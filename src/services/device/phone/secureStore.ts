import { getItemAsync, setItemAsync } from 'expo-secure-store';
import type { KeyValueStorage } from '../types';

export const secureStore: KeyValueStorage = { getItem: getItemAsync, setItem: setItemAsync };
