export const feed = {problems: {}};
