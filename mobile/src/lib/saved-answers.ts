// Where TanStack Query keeps answers between runs: AsyncStorage, within a budget. Each entry's order and size are part
// of its storage key, so the list of keys is the whole index and a crash can't leave the two at odds.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { LIST_SCOPE } from './query-keys';

/** In characters. Android holds 6 MB in all and 2 MB in one entry, and a character takes up to three bytes. */
const BUDGET = 1_500_000;
const LARGEST_ENTRY = 200_000;
/** This many of the newest lists are not yet old, and wait their turn with everything else. */
const RECENT_LISTS = 20;

const STORAGE_KEY = /^answer:(\d+):(\d+):([^]*)$/;

interface Entry {
  name: string;
  order: number;
  size: number;
}

const storageKeyOf = ({ order, size, name }: Entry): string => `answer:${order}:${size}:${name}`;
const isIn = (scope: string, { name }: Entry): boolean => name.includes(`-["${scope}"`);

/** Oldest first. */
let entries: Entry[] | undefined;
let queue: Promise<unknown> = Promise.resolve();

async function readIndex(): Promise<Entry[]> {
  return (await AsyncStorage.getAllKeys())
    .flatMap((key) => {
      const [, order, size, name] = STORAGE_KEY.exec(key) ?? [];
      return name ? [{ name, order: Number(order), size: Number(size) }] : [];
    })
    .sort((a, b) => a.order - b.order);
}

/** One job at a time, and none ever fails: without its cache the app still works. */
function inTurn<Result>(job: (index: Entry[]) => Promise<Result>): Promise<Result | undefined> {
  const turn = queue.then(async () => job((entries ??= await readIndex()))).catch(() => undefined);
  queue = turn;
  return turn;
}

async function drop(index: Entry[], doomed: Entry[]): Promise<void> {
  if (doomed.length === 0) return;
  await AsyncStorage.multiRemove(doomed.map(storageKeyOf));
  entries = index.filter((entry) => !doomed.includes(entry));
}

/** What must go so that the rest take at most `room`. */
function overflow(index: Entry[], room: number): Entry[] {
  const oldLists = index.filter((entry) => isIn(LIST_SCOPE, entry)).slice(0, -RECENT_LISTS);
  let used = index.reduce((sum, { size }) => sum + size, 0);
  const doomed: Entry[] = [];
  for (const entry of new Set([...oldLists, ...index])) {
    if (used <= room) break;
    doomed.push(entry);
    used -= entry.size;
  }
  return doomed;
}

const dropWhere = (isDoomed: (entry: Entry) => boolean): Promise<void> =>
  inTurn((index) => drop(index, index.filter(isDoomed)));

export const savedAnswers = {
  async getItem(name: string): Promise<string | null | undefined> {
    const read = async (index: Entry[]): Promise<string | null> => {
      const entry = index.find((each) => each.name === name);
      return entry ? AsyncStorage.getItem(storageKeyOf(entry)) : null;
    };
    // A read doesn't wait behind writes, since every request waits for it.
    return entries ? read(entries).catch(() => null) : inTurn(read);
  },

  setItem: (name: string, value: string): Promise<void> =>
    inTurn(async (index) => {
      const entry = { name, order: (index.at(-1)?.order ?? 0) + 1, size: name.length + value.length };
      const others = index.filter((each) => each.name !== name);
      const replaced = index.filter((each) => each.name === name);
      if (entry.size > LARGEST_ENTRY) return drop(index, replaced);
      await drop(index, [...replaced, ...overflow(others, BUDGET - entry.size)]);
      await AsyncStorage.setItem(storageKeyOf(entry), value);
      entries = [...(entries ?? []), entry];
    }),

  removeItem: (name: string): Promise<void> => dropWhere((entry) => entry.name === name),
  removeScope: (scope: string): Promise<void> => dropWhere((entry) => isIn(scope, entry)),
  removeAll: (): Promise<void> => dropWhere(() => true),
};
