import type { Commands } from '../cli/console';

export const accountCommands: Commands = () => undefined;
