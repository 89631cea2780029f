export const payments = {problems: {}};
