export const businessProblems = {} as const;
