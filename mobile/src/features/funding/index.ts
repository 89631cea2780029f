import type {AppFeature} from '@navigation/routes';
import {AddMoneyScreen} from './presentation/screens/AddMoneyScreen';
import {WithdrawScreen} from './presentation/screens/WithdrawScreen';

export {DestinationFields, useDestinationForm} from './presentation/components/DestinationFields';

export const fundingFeature: AppFeature = {
  screens: {AddMoney: AddMoneyScreen, Withdraw: WithdrawScreen},
};
