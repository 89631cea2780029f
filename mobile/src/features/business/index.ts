import type {AppFeature} from '@navigation/routes';
import {BusinessHomeScreen} from './presentation/screens/BusinessHomeScreen';
import {BusinessProfileScreen} from './presentation/screens/BusinessProfileScreen';
import {NewBusinessScreen} from './presentation/screens/NewBusinessScreen';
import {CustomerEditorScreen} from './presentation/screens/CustomerEditorScreen';
import {CustomersScreen} from './presentation/screens/CustomersScreen';
import {PayoutScreen} from './presentation/screens/PayoutScreen';

export {BUSINESS_KEY, useBusiness} from './data/business';
export {useCustomerSearch} from './data/customers';
export {PersonPicker} from './presentation/components/PersonPicker';
export {WithBusiness} from './presentation/components/WithBusiness';

declare module '@navigation/routes' {
  interface RouteParams {
    CreateBusiness: undefined;
    BusinessProfile: undefined;
    Payout: undefined;
    Customers: undefined;
    CustomerEditor: {customerId: string} | undefined;
  }
}

export const businessFeature: AppFeature = {
  tab: {screen: BusinessHomeScreen},
  screens: {
    CreateBusiness: NewBusinessScreen,
    BusinessProfile: BusinessProfileScreen,
    Payout: PayoutScreen,
    Customers: CustomersScreen,
    CustomerEditor: CustomerEditorScreen,
  },
};
