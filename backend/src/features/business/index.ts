import type {Feature} from '../../platform/feature';
import {closeBusiness} from './profile';
import {customerRoutes, profileRoutes} from './routes';

export {changeBooks, fixCurrency, lockBooks, requireFresh} from './books';
export {customerNamed, findCustomer, listCustomers} from './customers';
export {
  businessToday,
  findBusiness,
  newestBusinesses,
  publicBusinesses,
  requireBusiness,
  toBusiness,
} from './lookups';

export const business: Feature = {
  name: 'business',
  routes(api, ctx) {
    profileRoutes(api, ctx);
    customerRoutes(api, ctx);
  },
  eraseAccount: closeBusiness,
};
