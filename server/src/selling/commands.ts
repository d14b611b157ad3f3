import type { Commands } from '../cli/console';
import { payoutCommands } from './payouts/commands';
import { storeCommands } from './store-commands';
import { todayCommands } from './today-commands';

export const sellingCommands: Commands = (program, io) => {
  for (const commands of [todayCommands, storeCommands, payoutCommands]) commands(program, io);
};
