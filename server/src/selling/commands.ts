import type { Commands } from '../cli/console';

export const sellingCommands: Commands = () => undefined;
