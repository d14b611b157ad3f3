import { fold } from '@toptan/contract/text';
import { usesOf, type Vocabulary, type Word } from '../index/vocabulary';
import { withoutCase } from '../text/endings';
import { Step, type Departure, type Reading } from './reading';
import type { TypedToken } from './terms';

/** Typed without Turkish letters, a spelling is taken at its word only if it has this share of the uses. */
const MEANT_SHARE = 0.15;
/** A word of the catalogue is also read as two words only if both are this long: kalem is not `Kale M`. */
const MIN_PART_OF_KNOWN = 3;
const MAX_JOINED_LENGTH = 40;

const single = (words: Word[], departure: Departure): Reading => ({ steps: [new Step(words)], departure });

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
function formReadings(vocabulary: Vocabulary, token: TypedToken, forms: Word[]): Reading[] {
  let alike = forms.filter((word) => sameLetters(token, word));
  const typedPlain = fold(token.spelling) === token.spelling.toLowerCase();
  const exact = forms.filter((word) => word.key === token.key);
  const rivals = exact.length > 0 ? exact : forms;
  const meant = usesOf(rivals.filter((word) => alike.includes(word))) >= MEANT_SHARE * usesOf(rivals);
  if (typedPlain && !meant) alike = forms;
  const caseless = forms.length > 0 ? [] : withoutCase(token.key).flatMap((stem) => vocabulary.formsOf(stem));
  return [
    single(
      alike.filter((word) => word.key === token.key),
      'none',
    ),
    single(
      alike.filter((word) => word.key !== token.key),
      'ending',
    ),
    single(
      forms.filter((word) => !alike.includes(word)),
      'letters',
    ),
    single(caseless, 'caseEnding'),
  ];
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
      readings.push({ steps: [first, new Step(vocabulary.beginningWith(key.slice(cut)))], departure: 'unfinished' });
    }
  }
  return readings;
}

export function wordReadings(vocabulary: Vocabulary, token: TypedToken, unfinished: boolean): Reading[] {
  const forms = vocabulary.formsOf(token.key);
  const longer = unfinished ? vocabulary.beginningWith(token.key).filter((word) => !forms.includes(word)) : [];
  return [
    ...formReadings(vocabulary, token, forms),
    ...splitReadings(vocabulary, token.key, forms.length > 0, unfinished),
    single(longer, 'unfinished'),
  ];
}

/** `zeytin yağı` as zeytinyağı. */
export function joinedReadings(vocabulary: Vocabulary, key: string, unfinished: boolean): Reading[] {
  return [
    single(vocabulary.formsOf(key), 'spacing'),
    single(unfinished ? vocabulary.beginningWith(key) : [], 'unfinished'),
  ];
}
