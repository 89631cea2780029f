export const recordsProblems = {} as const;
