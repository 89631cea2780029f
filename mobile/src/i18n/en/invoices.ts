export const invoices = {problems: {}};
