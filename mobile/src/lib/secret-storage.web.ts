// A browser has no keychain.
export { deviceStorage as secretStorage } from './device-storage';
