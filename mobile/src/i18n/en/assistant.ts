export const assistant = {problems: {}};
