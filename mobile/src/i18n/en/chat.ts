export const chat = {problems: {}};
