import type { Commands } from '../cli/console';

export const importCommands: Commands = () => undefined;
