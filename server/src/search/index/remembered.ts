import { LRUCache } from 'lru-cache';
import type { Vocabulary } from './vocabulary';

/** For what is worked out from the catalogue's words: gives the same store until they or the synonyms change. */
export function untilWordsChange<Store>(create: (vocabulary: Vocabulary) => Store): (vocabulary: Vocabulary) => Store {
  const kept = new WeakMap<Vocabulary, { version: number; store: Store }>();
  return (vocabulary) => {
    let known = kept.get(vocabulary);
    if (known?.version !== vocabulary.version) {
      kept.set(vocabulary, (known = { version: vocabulary.version, store: create(vocabulary) }));
    }
    return known.store;
  };
}

const MAX_RECENT = 5000;

/** The same for the texts that were last asked about, since buyers type the same words all day. */
export function recentUntilWordsChange<Value extends object>(): (
  vocabulary: Vocabulary,
  text: string,
  workOut: () => Value,
) => Value {
  // By size, not by `max`, with which each new store would take all its memory at once.
  const storeOf = untilWordsChange(
    () => new LRUCache<string, Value>({ maxSize: MAX_RECENT, sizeCalculation: () => 1 }),
  );
  return (vocabulary, text, workOut) => {
    const store = storeOf(vocabulary);
    let value = store.get(text);
    if (!value) store.set(text, (value = workOut()));
    return value;
  };
}
