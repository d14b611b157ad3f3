import type { Commands } from '../cli/console';

export const upkeepCommands: Commands = () => undefined;
