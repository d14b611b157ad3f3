import type { Commands } from '../cli/console';

export const searchCommands: Commands = () => undefined;
