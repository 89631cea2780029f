export const assistant = `select`;
