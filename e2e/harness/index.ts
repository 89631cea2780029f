export {expect} from '@playwright/test';
export {newPhone, PIN, type Account} from './accounts';
export {SESSION_KEY, test, type SignedInUser} from './fixtures';
export {checkScreen} from './screens';
export {choose, chooseCountry, openTab, signIn, signUp} from './steps';
