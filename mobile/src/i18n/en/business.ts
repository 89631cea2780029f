export const business = {problems: {}};
