import type { Db } from '../db/connect';
import { Refusal } from '../refusal';
import { MAX_PHRASE_TERMS } from './query/expand';
import { termsOf } from './query/terms';
import { keysOf } from './query/thesaurus';

export interface SynonymGroup {
  id: number;
  phrases: string[];
}

const MAX_PHRASES = 10;
const MAX_PHRASE_LENGTH = 60;

const keyOf = (phrase: string): string => keysOf(phrase).join(' ');

export async function listSynonyms(db: Db): Promise<SynonymGroup[]> {
  const rows = await db.selectFrom('synonyms').selectAll().orderBy('id').execute();
  return rows.map(({ id, phrases }) => ({ id, phrases: JSON.parse(phrases) as string[] }));
}

function checkedPhrases(typed: string[]): string[] {
  const tidy = typed.flatMap((text) => text.split(/,(?!\d)/)).map((phrase) => phrase.trim().replace(/\s+/g, ' '));
  const phrases = [...new Map(tidy.filter(Boolean).map((phrase) => [keyOf(phrase), phrase])).values()];
  for (const phrase of phrases) {
    const { length } = termsOf(phrase);
    if (length > 0 && length <= MAX_PHRASE_TERMS && phrase.length <= MAX_PHRASE_LENGTH) continue;
    const rule = `1 to ${MAX_PHRASE_TERMS} words and at most ${MAX_PHRASE_LENGTH} characters`;
    throw new Refusal('INVALID_REQUEST', `A synonym has ${rule}: ${phrase}`);
  }
  if (phrases.length >= 2 && phrases.length <= MAX_PHRASES) return phrases;
  throw new Refusal('INVALID_REQUEST', `Give 2 to ${MAX_PHRASES} different words or phrases`);
}

/** Makes the phrases find each other. A group that already holds them all is returned as it is. */
export async function addSynonyms(db: Db, typed: string[]): Promise<SynonymGroup> {
  const phrases = checkedPhrases(typed);
  const holdsAll = (group: SynonymGroup): boolean => phrases.every((p) => group.phrases.map(keyOf).includes(keyOf(p)));
  const existing = (await listSynonyms(db)).find(holdsAll);
  if (existing) return existing;
  const insert = db.insertInto('synonyms').values({ phrases: JSON.stringify(phrases) });
  return { ...(await insert.returning('id').executeTakeFirstOrThrow()), phrases };
}

/** Removes the group with this id, or else every group that holds this phrase. Returns what it removed. */
export async function removeSynonyms(db: Db, idOrPhrase: string): Promise<SynonymGroup[]> {
  const groups = await listSynonyms(db);
  const byId = groups.filter((group) => String(group.id) === idOrPhrase);
  const removed =
    byId.length > 0 ? byId : groups.filter((group) => group.phrases.map(keyOf).includes(keyOf(idOrPhrase)));
  if (removed.length === 0) throw new Refusal('NOT_FOUND', `No such synonym: ${idOrPhrase}`);
  await db
    .deleteFrom('synonyms')
    .where(
      'id',
      'in',
      removed.map((group) => group.id),
    )
    .execute();
  return removed;
}
