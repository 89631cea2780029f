export const feedProblems = {} as const;

export interface FeedEvents {}
