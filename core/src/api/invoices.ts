export const invoicesProblems = {} as const;
