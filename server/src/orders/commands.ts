import type { Commands } from '../cli/console';

export const orderCommands: Commands = () => undefined;
