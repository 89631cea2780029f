import {assistantFeature} from '@features/assistant';
import {authFeature} from '@features/auth';
import {businessFeature} from '@features/business';
import {callsFeature} from '@features/calls';
import {chatFeature} from '@features/chat';
import {feedFeature} from '@features/feed';
import {fundingFeature} from '@features/funding';
import {invoicesFeature} from '@features/invoices';
import {mediaFeature} from '@features/media';
import {notificationsFeature} from '@features/notifications';
import {paymentsFeature} from '@features/payments';
import {recordsFeature} from '@features/records';
import {settingsFeature} from '@features/settings';
import {walletFeature} from '@features/wallet';
import type {AppFeature, TabName} from './routes';

export const TAB_FEATURES: Record<TabName, AppFeature> = {
  Chats: chatFeature,
  Feed: feedFeature,
  Wallet: walletFeature,
  Business: businessFeature,
  Assistant: assistantFeature,
};

export const FEATURES: AppFeature[] = [
  ...Object.values(TAB_FEATURES),
  authFeature,
  paymentsFeature,
  fundingFeature,
  callsFeature,
  mediaFeature,
  invoicesFeature,
  recordsFeature,
  settingsFeature,
  notificationsFeature,
];
