import type { Columns } from '../index/columns';
import { recentUntilWordsChange } from '../index/remembered';
import type { SearchIndex } from '../index/search-index';
import type { Leaders } from '../leaders';
import { scratchSlots } from '../scratch';
import type { Understanding } from '../understanding';
import { COST } from './costs';
import { learn, type Lore } from './lore';
import { ThingJudge } from './thing';
import { TitleFit } from './title-fit';

/** Subtracting from the bar rounds, and must not shut out a hit that ties with it. */
const ROUNDING = 1e-9;
const BATCH_SIZE = 32;

/** The slots that are among `others`, and those that aren't. Both lists are in rising order. */
function split(slots: Uint32Array, others: Uint32Array): [Uint32Array, Uint32Array] {
  if (others.length === 0) return [others, slots];
  const [inside, outside] = [scratchSlots(slots.length), scratchSlots(slots.length)];
  let shared = 0;
  for (let place = 0, next = 0; place < slots.length; place++) {
    const slot = slots[place]!;
    while (next < others.length - 1 && others[next]! < slot) next++;
    if (others[next] === slot) inside[shared++] = slot;
    else outside[place - shared] = slot;
  }
  return [inside.subarray(0, shared), outside.subarray(0, slots.length - shared)];
}

/** What a product costs for its category and its title's length. */
const shapeCost = ({ categories, titleLengths }: Columns, categoryCosts: Float64Array, slot: number): number =>
  categoryCosts[categories[slot]!]! + COST.perTitleWord * titleLengths[slot]!;

/**
 * Fills `batch` with the slots before place `end` that may cost no more than `bar`, as far as is known without their
 * titles. It works backwards, from the newest products: they win ties, so the bar is soon hard to pass.
 */
function takeRivals(
  columns: Columns,
  categoryCosts: Float64Array,
  slots: Uint32Array,
  end: number,
  bar: number,
  batch: Uint32Array,
): { count: number; end: number } {
  let count = 0;
  while (end > 0 && count < batch.length) {
    const slot = slots[--end]!;
    if (columns.standings[slot]! + shapeCost(columns, categoryCosts, slot) <= bar) batch[count++] = slot;
  }
  return { count, end };
}

const remembered = recentUntilWordsChange<Lore>();

/** Offers the hits with their costs. `standingOf` is given if a filter has a say in which variant is shown. */
export function offerByRelevance(
  leaders: Leaders,
  index: SearchIndex,
  { query, matches }: Understanding,
  hits: Uint32Array,
  standingOf?: (slot: number) => number,
): void {
  const fit = new TitleFit(index, query.terms);
  const { cheaper, floor } = fit.lastTermFloor();
  const thing = new ThingJudge(index, fit);
  const alone = query.terms.length === 1;
  // What `su` names is learnt from su, not from all that begins so.
  const lore = alone
    ? remembered(index.vocabulary, query.text, () => learn(index, fit, thing, cheaper.length > 0 ? cheaper : matches))
    : learn(index, fit, thing, matches);
  // The more words a buyer types, the less is left to guess.
  const guessWeight = alone ? 1 : COST.guessWeightForPhrases;
  const categoryCosts = lore.categoryCosts.map((cost) => guessWeight * cost);
  const { columns } = index;
  const batch = scratchSlots(BATCH_SIZE);

  /** Only a hit that can still make the page has its title read. */
  function offer(slots: Uint32Array, leastFitCost: number): void {
    for (let end = slots.length, count; end > 0 && leaders.bar >= leastFitCost;) {
      ({ count, end } = takeRivals(columns, categoryCosts, slots, end, leaders.bar - leastFitCost + ROUNDING, batch));
      index.names.tokens.fetchAhead(batch, count);
      for (let place = 0; place < count; place++) {
        const slot = batch[place]!;
        const standing = standingOf ? standingOf(slot) : columns.standings[slot]!;
        const fitted = standing + shapeCost(columns, categoryCosts, slot) + fit.measure(slot);
        const cost = fitted > leaders.bar ? fitted : fitted + guessWeight * thing.titleCost(lore.accessories);
        if (cost <= leaders.bar) leaders.offer(slot, cost);
      }
    }
  }
  const [finished, others] = split(hits, cheaper);
  offer(finished, 0);
  offer(others, floor);
}
