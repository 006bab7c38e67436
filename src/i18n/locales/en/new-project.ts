export const newProject = {} as const;
