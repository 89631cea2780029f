export {Chips} from './Chips';
export {DateRange} from './DateRange';
export {SearchBar} from './SearchBar';
