import { recentUntilWordsChange } from '../index/remembered';
import type { Vocabulary, Word, WordIds } from '../index/vocabulary';
import { LONGEST_ENDING, withoutCase } from '../text/endings';
import { canMatch, Step, type Departure, type Reading } from './reading';
import type { TypedToken } from './terms';

/** Typed without Turkish letters, a spelling is taken at its word only if it has this share of the uses. */
const MEANT_SHARE = 0.15;
/** A word of the catalogue is also read as two words only if both are this long: kalem is not `Kale M`. */
const MIN_PART_OF_KNOWN = 3;
const MAX_JOINED_LENGTH = 40;

const single = (words: WordIds, departure: Departure): Reading => ({ steps: [new Step(words)], departure });

/** Whether two spellings have the same Turkish letters, as far as their folded letters agree. */
function sameLetters(typed: TypedToken, word: Word): boolean {
  // The last consonant may soften before an ending: uç, ucu.
  const length = Math.min(typed.key.length, word.key.length);
  const softens = typed.key !== word.key && typed.key[length - 1] === 'c';
  for (let at = 0; at < length - Number(softens) && typed.key[at] === word.key[at]; at++) {
    const [a, b] = [typed.spelling[at], word.spelling[at]];
    if (a !== b && a !== 'I' && b !== 'I') return false;
  }
  return true;
}

/** The word as typed, with other endings, and with other Turkish letters. */
function formReadings(vocabulary: Vocabulary, token: TypedToken, forms: WordIds): Reading[] {
  if (forms.length === 0) {
    const caseless = withoutCase(token.key).flatMap((stem) => vocabulary.formsOf(stem));
    return [single(caseless, 'caseEnding')];
  }
  const { words } = vocabulary;
  let alike: WordIds = forms.filter((id) => sameLetters(token, words[id]!));
  const typedPlain = token.key === token.spelling.toLowerCase();
  const exact = forms.filter((id) => words[id]!.key === token.key);
  const rivals = exact.length > 0 ? exact : forms;
  const meant = vocabulary.usesOf(rivals.filter((id) => alike.includes(id))) >= MEANT_SHARE * vocabulary.usesOf(rivals);
  if (typedPlain && !meant) alike = forms;
  const asTyped = alike.filter((id) => exact.includes(id));
  const otherEnding = alike.filter((id) => !exact.includes(id));
  const otherLetters = forms.filter((id) => !alike.includes(id));
  return [single(asTyped, 'none'), single(otherEnding, 'ending'), single(otherLetters, 'letters')];
}

/** The words that `key` may grow into, unless all are among its `forms`. */
function growingReadings(vocabulary: Vocabulary, key: string, forms: WordIds): Reading[] {
  const step = Step.beginningWith(vocabulary, key);
  return step.words.every((id) => forms.includes(id)) ? [] : [{ steps: [step], departure: 'unfinished' }];
}

/** zeytinyağı as `zeytin yağı`. */
function splitReadings(vocabulary: Vocabulary, key: string, known: boolean, unfinished: boolean): Reading[] {
  const readings: Reading[] = [];
  const shortest = known ? MIN_PART_OF_KNOWN : 1;
  for (let cut = shortest; cut <= key.length - shortest && key.length <= MAX_JOINED_LENGTH; cut++) {
    const first = new Step(vocabulary.withKeys([key.slice(0, cut)]));
    if (first.words.length === 0) continue;
    readings.push({ steps: [first, new Step(vocabulary.formsOf(key.slice(cut)))], departure: 'spacing' });
    if (unfinished && !known && cut >= MIN_PART_OF_KNOWN && key.length - cut >= MIN_PART_OF_KNOWN) {
      readings.push({ steps: [first, Step.beginningWith(vocabulary, key.slice(cut))], departure: 'unfinished' });
    }
  }
  return readings;
}

const remembered = recentUntilWordsChange<readonly Reading[]>();

/** The readings of one word that can match. */
export const wordReadings = (vocabulary: Vocabulary, token: TypedToken, unfinished: boolean): readonly Reading[] =>
  remembered(vocabulary, unfinished ? token.spelling : `${token.spelling} `, () => {
    const forms = vocabulary.formsOf(token.key);
    return [
      ...formReadings(vocabulary, token, forms),
      ...splitReadings(vocabulary, token.key, forms.length > 0, unfinished),
      ...(unfinished ? growingReadings(vocabulary, token.key, forms) : []),
    ].filter(canMatch);
  });

/** `zeytin yağı` as zeytinyağı. */
export function joinedReadings(vocabulary: Vocabulary, key: string, unfinished: boolean): Reading[] {
  // Few runs of words even begin like one word.
  if (key.length > LONGEST_ENDING && vocabulary.beginningWith(key.slice(0, -LONGEST_ENDING)).length === 0) return [];
  const forms = vocabulary.formsOf(key);
  return [single(forms, 'spacing'), ...(unfinished ? growingReadings(vocabulary, key, forms) : [])];
}
