export const serverOrigin = (): string => window.location.origin;
