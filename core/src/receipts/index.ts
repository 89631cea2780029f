export * from './document';
export * from './receipt';
export * from './reference';
export {RECEIPT_WORDS} from './words';
