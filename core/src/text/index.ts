export * from './fold';
export * from './typed';
