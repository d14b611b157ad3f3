import { untilWordsChange } from '../index/remembered';
import { NO_WORD, type Vocabulary, type Word, type WordIds } from '../index/vocabulary';
import { formsOf, possessedStems } from '../text/endings';

/** What a word does to the noun before it. */
export enum Role {
  /** A number, a unit or a conjunction: the phrase is over. */
  Stop = 1,
  /** An adjective. It may take the noun in (su bazlı), or stand after the thing (MATKAP AKÜLÜ). */
  Describes,
  /** A model's name, a noun whose ending was dropped, or a word such as seti that says how the thing is packed. */
  Unclear,
  /** A noun that closes compounds elsewhere in the catalogue, or names a tool or a holder: kaşık, çözücü, kaşıklık. */
  Noun,
  /** It makes the noun before it a mere modifier: ucu in `matkap ucu`, için in `matkap için`. */
  Governs,
}

const CONJUNCTIONS = new Set(['ve', 'veya', 'x']);
const POSTPOSITIONS = new Set(['icin', 'ile', 'uyumlu', 'tipi', 'desenli', 'aromali', 'kokulu', 'hediyeli']);
const PACKINGS = /^(set|takim|cesit|paket|seri|model|boy|reng|renk)(i|u|ler|leri|lar|lari)?$/;
const ADJECTIVE = /..(l[iu]|s[iu]z|m[iu]s)$/;
const TOOL_OR_HOLDER = /..([iu]c[iu]|l[iu]k)$/;

function roleOf({ id, key, isNumber, isUnit }: Word, { usage }: Vocabulary): Role {
  if (id === NO_WORD || isNumber || isUnit || CONJUNCTIONS.has(key)) return Role.Stop;
  if (POSTPOSITIONS.has(key)) return Role.Governs;
  if (PACKINGS.test(key)) return Role.Unclear;
  const stems = possessedStems(key, usage);
  if (stems.some((stem) => usage(stem) * 50 > usage(key))) return Role.Governs;
  if (ADJECTIVE.test(key)) return Role.Describes;
  if (TOOL_OR_HOLDER.test(key)) return Role.Noun;
  if (stems.length > 0) return /([aeiou]s|[aeiou]g|l[ae]r)[iu]$/.test(key) ? Role.Governs : Role.Noun;
  const compounded = formsOf(key, usage).reduce((sum, form) => sum + (form === key ? 0 : usage(form)), 0);
  return compounded * 10 > usage(key) ? Role.Noun : Role.Unclear;
}

const knownRoles = untilWordsChange(({ words }) => new Uint8Array(words.length));

/** Makes the function that gives a word's role, which rests on the catalogue's counts. */
export function roleFinder(vocabulary: Vocabulary): (wordId: number) => Role {
  const roles = knownRoles(vocabulary);
  return (wordId) => (roles[wordId] ||= roleOf(vocabulary.words[wordId]!, vocabulary));
}

const knownFamilies = untilWordsChange(() => new Map<number, WordIds>());

/** A word that closes a compound, with the forms that sellers put in its place: uç and uçlu for ucu. */
export function familyOf(vocabulary: Vocabulary, wordId: number): WordIds {
  const families = knownFamilies(vocabulary);
  if (!families.has(wordId)) {
    const { key } = vocabulary.words[wordId]!;
    const stems = possessedStems(key, vocabulary.usage).flatMap((stem) => [stem, `${stem}li`, `${stem}lu`]);
    families.set(wordId, vocabulary.withKeys([key, ...stems]));
  }
  return families.get(wordId)!;
}
