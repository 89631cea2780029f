import type {AppFeature} from '@navigation/routes';
import {biometrics} from '@services/biometrics';
import {onSignOut} from '@store/signOutHooks';
import {eraseSavedIntents} from './data/intents';
import {ResumedPaymentSheet} from './presentation/components/OpenPayments';
import {PaymentWatcher} from './presentation/components/PaymentWatcher';

export {MASKED_AMOUNT, useBalanceText, useBalanceVisibility} from './data/balanceVisibility';
export {useBiometricApproval} from './data/deviceKey';
export {SECURITY_QUERY_KEY, useSecurityStatus} from './data/security';
export {historyQueryKey, useTransaction, useWallet, WALLET_QUERY_KEY} from './data/wallet';
export {paymentBlock} from './domain/blocks';
export type {PaymentOrder} from './domain/order';
export {AmountEntry, AmountKeys, CurrencyChips} from './presentation/components/AmountEntry';
export {BlockNotice} from './presentation/components/BlockNotice';
export {NewPinEntry} from './presentation/components/NewPinEntry';
export {OpenPaymentRows, useOpenPaymentCount} from './presentation/components/OpenPayments';
export {PaymentSheet} from './presentation/components/PaymentSheet';
export {PinPrompt, PinSetupSheet, RecoveryCodeSheet} from './presentation/components/PinSheets';
export {RecoveryCodeView} from './presentation/components/RecoveryCodeView';
export {ReturnSheet} from './presentation/components/ReturnSheet';
export {useAmountEntry} from './presentation/hooks/useAmountEntry';
export {useSpendingCheck} from './presentation/hooks/useSpendingCheck';

// The phone holds one key, which must not sign for whoever signs in next.
onSignOut({run: () => biometrics.deleteKey()});
onSignOut({run: ({userId, reason}) => reason === 'deleted' && eraseSavedIntents(userId)});

export const paymentsFeature: AppFeature = {background: [PaymentWatcher, ResumedPaymentSheet]};
