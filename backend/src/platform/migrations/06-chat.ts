export const chat = `select`;
