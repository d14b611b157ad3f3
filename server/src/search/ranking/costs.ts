import type { Departure } from '../query/reading';

/** What each shortcoming adds to a product's cost. The lowest cost ranks first. docs/search.md explains them. */
export const COST = {
  outsideName: 1000,
  departure: {
    none: 0,
    ending: 14,
    spacing: 20,
    synonym: 16,
    unit: 40,
    letters: 60,
    caseEnding: 300,
    unfinished: 250,
  } satisfies Record<Departure, number>,
  /** A lone noun is nearly as much itself with an ending: ayçiçek yağı is yağ. */
  loneWordEnding: 2,
  soldOut: 150,
  optionalWordMissing: 30,
  apart: 8,
  swapped: 6,
  governed: 12,
  governedFromAfar: 8,
  beforeNoun: 6,
  beforeAdjective: 3,
  beforeUnclear: 1.5,
  besideAccessory: 8,
  afterthought: 2,
  otherCategory: 10,
  guessWeightForPhrases: 0.4,
  perTitleWord: 0.3,
  noAppeal: 1,
};
