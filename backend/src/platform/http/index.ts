export type {Api} from './api';
export {sendCsv, type CsvCell} from './csv';
export {languageOfBrowser, sendPage} from './pages';
