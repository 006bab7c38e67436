export const rig = {} as const;
