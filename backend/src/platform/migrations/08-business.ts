export const business = `select`;
