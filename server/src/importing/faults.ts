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

const LINES_SHOWN = 8;
const CAUSES_SHOWN = 50;

export function describeLines(lines: number[]): string {
  const more = lines.length > LINES_SHOWN ? ` and ${lines.length - LINES_SHOWN} more` : '';
  return `${lines.length === 1 ? 'Line' : 'Lines'} ${lines.slice(0, LINES_SHOWN).join(', ')}${more}`;
}

/** Lines with the same cause are told together, so that one fault made 5,000 times doesn't bury the rest. */
function describeFaults(faults: Fault[]): string {
  const causes = [...groupBy(faults, (fault) => fault.cause)];
  const told = causes
    .slice(0, CAUSES_SHOWN)
    .map(([cause, alike]) => `${describeLines(alike.map((fault) => fault.line))}: ${cause}`);
  if (causes.length > CAUSES_SHOWN) told.push(`… and ${causes.length - CAUSES_SHOWN} more. --json lists them all.`);
  return [...told, 'Nothing was imported.'].join('\n');
}

export class FaultyList extends Error {
  readonly faults: Fault[];

  constructor(faults: Fault[]) {
    const inOrder = faults.toSorted((a, b) => a.line - b.line);
    super(describeFaults(inOrder));
    this.faults = inOrder;
  }
}
