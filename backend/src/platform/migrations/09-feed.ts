export const feed = `select`;
