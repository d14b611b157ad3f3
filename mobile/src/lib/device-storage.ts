import AsyncStorage from '@react-native-async-storage/async-storage';
import { createJSONStorage, type PersistStorage, type StateStorage } from 'zustand/middleware';
import { savedAnswers } from './saved-answers';

/** AsyncStorage for what the user made. If the phone is full, saved answers give way to it. */
export const deviceStorage = {
  getItem: (name: string): Promise<string | null> => AsyncStorage.getItem(name),
  removeItem: (name: string): Promise<void> => AsyncStorage.removeItem(name),
  setItem: (name: string, value: string): Promise<void> =>
    AsyncStorage.setItem(name, value).catch(async () => {
      await savedAnswers.removeAll();
      await AsyncStorage.setItem(name, value);
    }),
};

const pendingReads: Promise<void>[] = [];

interface KeptOptions<State> {
  name: string;
  version: number;
  storage: PersistStorage<State> | undefined;
  onRehydrateStorage: () => () => void;
}

/**
 * Options for zustand's `persist`. State of another `version` is ignored, and state that can't be written lives on in
 * memory until the next change tries again.
 */
export function keptOnDevice<State>(
  name: string,
  version: number,
  storage: StateStorage<Promise<void>> = deviceStorage,
): KeptOptions<State> {
  return {
    name,
    version,
    storage: createJSONStorage(() => ({
      ...storage,
      setItem: (key, value) => storage.setItem(key, value).catch(() => undefined),
    })),
    onRehydrateStorage() {
      let markRead = (): void => undefined;
      pendingReads.push(new Promise((resolve) => (markRead = resolve)));
      return markRead;
    },
  };
}

/** Resolves when every store that has been created so far has read its state, or failed to. */
export const deviceStateRead = (): Promise<unknown> => Promise.all(pendingReads);
