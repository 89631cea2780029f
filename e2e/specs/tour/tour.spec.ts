import {expect, test} from '../../harness';
import {account, signingIn} from './account';
import {books, invoicing} from './business';
import {funding, sending} from './money';
import {registeredScreens} from './registered';
import {chatting, reading} from './social';
import {Tourist, type Look} from './tourist';

const LEGS = {signingIn, sending, funding, chatting, reading, invoicing, books, account};

const LOOKS: Look[] = [
  {language: 'fr', country: 'SN', colorScheme: 'light'},
  {language: 'sw', country: 'KE', colorScheme: 'dark'},
];
// The other specs see most screens in this look already.
if (process.env.E2E_TOUR_ENGLISH) LOOKS.push({language: 'en', country: 'NG', colorScheme: 'light'});

test.describe.configure({mode: 'parallel'});

test('the tour covers every registered screen', () => {
  const toured = new Set(Object.values(LEGS).flatMap(leg => leg.screens));
  expect([...toured].sort()).toEqual(registeredScreens().sort());
});

for (const look of LOOKS) {
  const {language, country} = look;
  for (const [name, leg] of Object.entries(LEGS)) {
    test(`${name} in ${language}`, async ({newPage, newUser, newAccount}) => {
      const tourist = new Tourist(look);
      const browser = {locale: `${language}-${country}`, deviceScaleFactor: 1};
      await leg.walk(tourist, {
        async visitor() {
          await tourist.enter(await newPage(browser));
          return tourist.page;
        },
        async me(options) {
          const user = await newUser({language, country, browser, ...options});
          await tourist.enter(user.page);
          return user;
        },
        other: options =>
          newAccount({country, name: 'Marie-Joséphine Ndiaye Wanjiru', pin: true, ...options}),
      });
      expect([...tourist.visited]).toEqual(expect.arrayContaining(leg.screens));
    });
  }
}
