export * from './categories';
export * from './checklist';
export * from './invoiceStates';
export * from './contactPhone';
export * from './invoiceHtml';
export * from './invoiceWords';
export * from './timeZones';
export * from './customerSearch';
