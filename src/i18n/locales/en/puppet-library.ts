export const puppetLibrary = {} as const;
