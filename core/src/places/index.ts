export * from './countries';
export * from './countryNames';
export * from './currencies';
export * from './locales';
