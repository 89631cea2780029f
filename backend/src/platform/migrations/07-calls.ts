export const calls = `select`;
