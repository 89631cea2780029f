export type {Api} from './api';
export {sendCsv, type CsvCell, type CsvFile} from './csv';
export {languageOfBrowser, sendPage} from './pages';
