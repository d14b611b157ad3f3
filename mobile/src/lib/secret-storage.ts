import * as SecureStore from 'expo-secure-store';

/** The keychain. Keep a value under 2 KB, and its name to letters, digits, `.`, `-` and `_`. */
export const secretStorage = {
  getItem: (name: string): Promise<string | null> => SecureStore.getItemAsync(name),
  setItem: (name: string, value: string): Promise<void> => SecureStore.setItemAsync(name, value),
  removeItem: (name: string): Promise<void> => SecureStore.deleteItemAsync(name),
};
