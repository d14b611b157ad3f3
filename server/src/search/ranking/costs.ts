import type { Departure } from '../query/reading';

/** What each shortcoming adds to a product's cost. The lowest cost ranks first. docs/search.md explains them. */
export const COST = {
  outsideName: 1000,
  departure: {
    none: 0,
    ending: 3,
    spacing: 3,
    synonym: 8,
    unit: 20,
    letters: 60,
    scattered: 60,
    unfinished: 250,
  } satisfies Record<Departure, number>,
  soldOut: 150,
  optionalWordMissing: 30,
  apart: 14,
  swapped: 10,
  governed: 12,
  governedFromAfar: 8,
  beforeNoun: 6,
  beforeUnclear: 1.5,
  besideAccessory: 8,
  otherCategory: 10,
  perTitleWord: 0.2,
  noAppeal: 1,
};
