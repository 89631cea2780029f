export const assistantProblems = {} as const;
