export const assembler = {} as const;
