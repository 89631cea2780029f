export const media = {problems: {}};
