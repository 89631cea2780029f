export const funding = `select`;
