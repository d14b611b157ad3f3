import type { Commands } from '../cli/console';

export const communityCommands: Commands = () => undefined;
