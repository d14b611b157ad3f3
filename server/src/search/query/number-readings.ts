import type { Vocabulary } from '../index/vocabulary';
import { isNumber, TIMES } from '../text/tokens';
import { conversions, numberSpellings, UNIT_NAMES, unitNamed, type Unit } from '../text/units';
import { Step, type Reading } from './reading';
import type { Term, TypedToken } from './terms';

function unitAt(tokens: TypedToken[], place: number): Unit | undefined {
  const afterNumber = place > 0 && isNumber(tokens[place - 1]!.key);
  const opensCode = tokens[place + 1] !== undefined && isNumber(tokens[place + 1]!.key);
  return afterNumber && !opensCode ? unitNamed(tokens[place]!.key) : undefined;
}

const unitStep = (vocabulary: Vocabulary, names: string[], need?: Step['need']): Step =>
  new Step(vocabulary.withKeys(names), need, true);

/** The tokens in their order, with each unit under any of its names. */
function stepsOf(vocabulary: Vocabulary, tokens: TypedToken[], spellings: (key: string) => string[]): Step[] {
  return tokens.flatMap(({ key }, place) => {
    if (isNumber(key)) return [new Step(vocabulary.withKeys(spellings(key)))];
    const unit = unitAt(tokens, place);
    // Sellers write both 30x40 cm and 30 cm x 40 cm.
    if (unit) return [unitStep(vocabulary, unit.names, tokens[place + 1]?.key === TIMES ? 'optional' : 'required')];
    const literal = new Step(vocabulary.withKeys([key]), 'required', place === 0 ? false : undefined);
    const lacksUnit = key === TIMES && place > 0 && isNumber(tokens[place - 1]!.key);
    return lacksUnit ? [unitStep(vocabulary, UNIT_NAMES, 'optional'), literal] : [literal];
  });
}

/** A measure as sellers may have written it: in another unit, or as a size that leaves its unit out. */
function otherUnitReadings(vocabulary: Vocabulary, tokens: TypedToken[], steps: Step[]): Reading[] {
  const unit = unitAt(tokens, tokens.length - 1);
  if (!unit) return [];
  const converted = (tokens.length === 2 ? conversions(tokens[0]!.key, unit) : []).map((amount) => [
    new Step(vocabulary.withKeys(amount.numbers)),
    unitStep(vocabulary, amount.unit.names),
  ]);
  const goesWithoutSaying = unit.quantity === 'inches' || tokens.some((token) => token.key === TIMES);
  const bare = goesWithoutSaying ? [[...steps.slice(0, -1), unitStep(vocabulary, UNIT_NAMES, 'forbidden')]] : [];
  const inAnyUnit = unit.quantity === 'size' ? [steps.slice(0, -1)] : [];
  return [...converted, ...bare, ...inAnyUnit].map((other) => ({ steps: other, departure: 'unit' }));
}

/** The tokens exactly as typed, and then a word that begins with `prefix`. */
function growing(vocabulary: Vocabulary, before: Step[], prefix: string): Reading {
  return { steps: [...before, Step.beginningWith(vocabulary, prefix)], departure: 'unfinished' };
}

export function numberReadings(vocabulary: Vocabulary, { tokens, unfinished }: Term): Reading[] {
  const asTyped = stepsOf(vocabulary, tokens, (key) => [key]);
  const steps = stepsOf(vocabulary, tokens, numberSpellings);
  const respelled = steps.some((step, place) => step.words.length > asTyped[place]!.words.length);
  return [
    { steps: asTyped, departure: 'none' },
    { steps: respelled ? steps : [], departure: 'spacing' },
    ...otherUnitReadings(vocabulary, tokens, steps),
    ...(unfinished ? [growing(vocabulary, steps.slice(0, -1), tokens.at(-1)!.key)] : []),
  ];
}

/**
 * The query as the beginning of a title. This keeps a product found while a number in its title is half typed,
 * without letting M8 find every M80.
 */
export function openingReadings(vocabulary: Vocabulary, terms: Term[]): Reading[] {
  if (!terms.slice(-2).some((term) => term.hasNumber)) return [];
  const keys = terms.flatMap((term) => term.tokens.map((token) => token.key));
  const literal = keys.map((key) => new Step(vocabulary.withKeys([key])));
  // `1 ` and `1 1` may be the beginning of 1 1/2.
  const tail = terms.at(-1)!.unfinished ? '' : ' ';
  return [
    growing(vocabulary, literal.slice(0, -1), keys.at(-1) + tail),
    growing(vocabulary, literal.slice(0, -2), keys.slice(-2).join(' ') + tail),
  ];
}
