export const bubble = {} as const;
