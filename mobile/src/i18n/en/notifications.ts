export const notifications = {problems: {}};
