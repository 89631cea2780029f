export const settings = {problems: {}};
