import type { Commands } from '../cli/console';

export const supportCommands: Commands = () => undefined;
