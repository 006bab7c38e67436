export const films = {} as const;
