export {amountTextSchema, amountToInput, readAmount} from './amounts';
export {FormAmount, FormCountry, FormDate, FormSelect, FormText} from './bound';
export {CountryPicker} from './CountryPicker';
export {Field} from './Field';
export {MessageInput} from './MessageInput';
export {TextField} from './TextField';
export {useLeaveGuard} from './useLeaveGuard';
export {useZodForm} from './useZodForm';
