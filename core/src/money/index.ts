export * from './decimal';
export * from './read';
export * from './show';
