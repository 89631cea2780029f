export const chatProblems = {} as const;

export interface ChatEvents {}
