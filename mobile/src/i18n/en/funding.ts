export const funding = {problems: {}};
