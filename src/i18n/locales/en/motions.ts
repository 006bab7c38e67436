export const motions = {} as const;
