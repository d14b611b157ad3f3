import { groupBy } from './group-by';

/** Something wrong with one line of a list. */
export interface Fault {
  line: number;
  cause: string;
}

/** Thrown by whatever reads a line, and turned into a `Fault` by `checkLine`. */
export class BadLine extends Error {}

/** Runs `read`, and notes its complaint in `faults` so that the other lines are still checked. */
export function checkLine<Result>(faults: Fault[], line: number, read: () => Result): Result | undefined {
  try {
    return read();
  } catch (error) {
    if (!(error instanceof BadLine)) throw error;
    faults.push({ line, cause: error.message });
    return undefined;
  }
}

const QUOTED_LENGTH = 60;

export const quoted = (text: string): string =>
  `"${text.length > QUOTED_LENGTH ? `${text.slice(0, QUOTED_LENGTH)}…` : text}"`;

const FEW = 8;
const CAUSES_SHOWN = 50;

export const firstFew = (items: (string | number)[]): string =>
  items.slice(0, FEW).join(', ') + (items.length > FEW ? ` and ${items.length - FEW} more` : '');

export const describeLines = (lines: number[]): string => `${lines.length === 1 ? 'Line' : 'Lines'} ${firstFew(lines)}`;

/** Lines with the same cause are told together, so that one fault made 5,000 times doesn't bury the rest. */
function describeFaults(faults: Fault[]): string {
  const causes = [...groupBy(faults, (fault) => fault.cause)];
  const told = causes
    .slice(0, CAUSES_SHOWN)
    .map(([cause, alike]) => `${describeLines(alike.map((fault) => fault.line))}: ${cause}`);
  if (causes.length > CAUSES_SHOWN) told.push(`… and ${causes.length - CAUSES_SHOWN} more. --json lists them all.`);
  return told.join('\n');
}

export class FaultyList extends Error {
  readonly faults: Fault[];

  constructor(faults: Fault[], outcome = 'Nothing was imported.') {
    const inOrder = faults.toSorted((a, b) => a.line - b.line);
    super(`${describeFaults(inOrder)}\n${outcome}`);
    this.faults = inOrder;
  }
}
