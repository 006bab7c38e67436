export const puppetry = {} as const;
