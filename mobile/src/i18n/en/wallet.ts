export const wallet = {problems: {}};
