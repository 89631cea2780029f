export const records = {problems: {}};
