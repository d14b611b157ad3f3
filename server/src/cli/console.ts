import Table from 'cli-table3';
import type { Command } from 'commander';
import type { Marketplace } from '../marketplace';
import type { Environment } from '../settings';

/** What a command has of the world. Tests run commands against their own. */
export interface OperatorConsole {
  environment: Environment;
  /** Opens the marketplace on first use. The caller of the program closes it. */
  market: () => Promise<Marketplace>;
  print: (line: string) => void;
  /** Progress and warnings, kept out of the output that scripts read. */
  note: (line: string) => void;
  /** Whether `--json` was given. */
  wantsJson: () => boolean;
}

/** Adds a feature's commands. A command fails by throwing; its message is printed and the exit code is 1. */
export type Commands = (program: Command, io: OperatorConsole) => void;

/** People's text can't move the cursor or recolour the operator's terminal. */
export const printable = (text: string): string => text.replace(/(?!\n)[\p{Cc}\p{Bidi_Control}]/gu, ' ');

/** Prints `text`, or `data` under `--json`. As on the wire, ids in `data` are strings and money is lira. */
export function report(io: OperatorConsole, data: unknown, text: string): void {
  io.print(io.wantsJson() ? JSON.stringify(data, null, 2) : printable(text));
}

/** Lays rows out in columns under their headings. */
export function table(head: string[], rows: (string | number | null)[][]): string {
  if (rows.length === 0) return 'None.';
  const lines = new Table({ head, style: { head: [], border: [], compact: true } });
  for (const row of rows) lines.push(row.map((cell) => printable(String(cell ?? ''))));
  return lines.toString();
}
