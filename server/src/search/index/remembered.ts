import type { Vocabulary } from './vocabulary';

/** For what is worked out from the catalogue's words: gives the same store until any product's words change. */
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
