import { distance } from 'fastest-levenshtein';
import { letterSet, type Vocabulary } from '../index/vocabulary';

export interface NearWord {
  key: string;
  /** How likely a buyer who meant it is to type what was typed, from 0 to 1. */
  odds: number;
  uses: number;
}

const MIN_LENGTH = 3;
const MIN_LENGTH_FOR_TWO_SLIPS = 7;
const MIN_LENGTH_TO_COMPLETE = 5;

const ODDS = { swap: 1, doubled: 1, left: 0.7, neighbour: 0.7, vowel: 0.3, other: 0.08 };

/** The Turkish Q keyboard, folded. */
const KEY_ROWS = ['qwertyuiopgu', 'asdfghjklsi', 'zxcvbnmoc'];
const KEY_PLACES = KEY_ROWS.flatMap((row, y) => [...row].map((letter, x) => ({ letter, x: x + y / 2, y })));
const NEIGHBOURS = new Set(
  KEY_PLACES.flatMap((a) =>
    KEY_PLACES.filter((b) => Math.abs(a.x - b.x) <= 1 && Math.abs(a.y - b.y) <= 1).map((b) => a.letter + b.letter),
  ),
);

/** The odds of the one slip that turns `meant` into `typed`, or 0 if it takes more than one. */
function slipOdds(typed: string, meant: string): number {
  let at = 0;
  while (at < typed.length && typed[at] === meant[at]) at++;
  const [wrong = '', right = ''] = [typed[at], meant[at]];
  const restAgrees = (inTyped: number, inMeant: number): boolean =>
    typed.slice(at + inTyped) === meant.slice(at + inMeant);
  if (restAgrees(0, 1)) return ODDS.left;
  if (restAgrees(1, 0)) {
    if (wrong === typed[at - 1]) return ODDS.doubled;
    return NEIGHBOURS.has(wrong + right) || NEIGHBOURS.has(wrong + typed[at - 1]) ? ODDS.vowel : ODDS.other;
  }
  if (restAgrees(1, 1)) {
    if (NEIGHBOURS.has(wrong + right)) return ODDS.neighbour;
    return /^[aeiou]{2}$/.test(wrong + right) ? ODDS.vowel : ODDS.other;
  }
  return wrong === meant[at + 1] && right === typed[at + 1] && restAgrees(2, 2) ? ODDS.swap : 0;
}

/** The bits that are left when the lowest one or two are cleared. */
function beyond(bits: number, count: 1 | 2): number {
  const rest = bits & (bits - 1);
  return count === 1 ? rest : rest & (rest - 1);
}

/** The odds of the words that are at most `slips` slips from `typed`. */
function wordsWithin(vocabulary: Vocabulary, typed: string, slips: 1 | 2): Map<string, number> {
  const letters = letterSet(typed);
  const near = new Map<string, number>();
  for (let length = typed.length - slips; length <= typed.length + slips; length++) {
    const { keys, letterSets } = vocabulary.ofLength(length);
    for (let place = 0; place < keys.length; place++) {
      // Comparing the sets of letters rules out nearly every word without reading it.
      const theirs = letterSets[place]!;
      if (beyond(letters & ~theirs, slips) | beyond(theirs & ~letters, slips)) continue;
      const key = keys[place]!;
      // To Levenshtein a swap is two edits.
      if (key !== typed && distance(typed, key) <= 2) near.set(key, slips === 1 ? slipOdds(typed, key) : 1);
    }
  }
  return near;
}

function likeliestFirst(vocabulary: Vocabulary, near: Map<string, number>): NearWord[] {
  return [...near]
    .map(([key, odds]) => ({ key, odds, uses: odds > 0 ? vocabulary.usage(key) : 0 }))
    .filter(({ uses }) => uses > 0)
    .sort((a, b) => b.odds * b.uses - a.odds * a.uses);
}

/** The catalogue's words that one slip turns into `typed`. */
export const nearWords = (vocabulary: Vocabulary, typed: string): NearWord[] =>
  typed.length < MIN_LENGTH ? [] : likeliestFirst(vocabulary, wordsWithin(vocabulary, typed, 1));

/** The words two slips away and, if `typed` is unfinished, those that begin one slip away. */
export function fartherWords(vocabulary: Vocabulary, typed: string, unfinished: boolean): NearWord[] {
  const { length } = typed;
  const near = length < MIN_LENGTH_FOR_TWO_SLIPS ? new Map<string, number>() : wordsWithin(vocabulary, typed, 2);
  const completes = unfinished && length >= MIN_LENGTH_TO_COMPLETE;
  for (const id of completes ? vocabulary.beginningWith(typed.slice(0, 2)) : []) {
    const { key } = vocabulary.words[id]!;
    if (key.length <= length || near.has(key)) continue;
    near.set(key, Math.max(...[-1, 0, 1].map((more) => slipOdds(typed, key.slice(0, length + more)))));
  }
  return likeliestFirst(vocabulary, near);
}
