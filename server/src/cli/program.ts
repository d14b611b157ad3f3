import { Command, CommanderError } from 'commander';
import { accountCommands } from '../accounts/commands';
import { communityCommands } from '../community/commands';
import { demoCommands } from '../demo/commands';
import { serveCommands } from '../http/commands';
import { importCommands } from '../importing/commands';
import { orderCommands } from '../orders/commands';
import { VERSION } from '../package-files';
import { searchCommands } from '../search/commands';
import { sellingCommands } from '../selling/commands';
import { supportCommands } from '../support/commands';
import { upkeepCommands } from '../upkeep/commands';
import { printable, type Commands, type OperatorConsole } from './console';

const FEATURES: Commands[] = [
  serveCommands,
  demoCommands,
  importCommands,
  searchCommands,
  sellingCommands,
  orderCommands,
  accountCommands,
  communityCommands,
  supportCommands,
  upkeepCommands,
];

/** Runs one command line and returns its exit code. */
export async function runCommand(args: string[], world: Omit<OperatorConsole, 'wantsJson'>): Promise<number> {
  const program = new Command('toptan')
    .description('Runs and administers a Toptan marketplace')
    .version(VERSION)
    .option('--json', 'print JSON in place of text')
    .configureHelp({ showGlobalOptions: true })
    .configureOutput({
      writeOut: (text) => world.print(text.trimEnd()),
      writeErr: (text) => world.note(text.trimEnd()),
    })
    .exitOverride();
  const io: OperatorConsole = { ...world, wantsJson: () => program.opts().json === true };
  for (const commands of FEATURES) commands(program, io);
  try {
    await program.parseAsync(args, { from: 'user' });
    return 0;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    world.note(printable(error instanceof Error ? error.message || String(error) : String(error)));
    return 1;
  }
}
