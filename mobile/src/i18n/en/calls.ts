export const calls = {problems: {}};
