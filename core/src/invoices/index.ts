export * from './figures';
export * from './totals';
