export const callsProblems = {} as const;

export interface CallsEvents {}
