export const fundingProblems = {} as const;
