import {useNavigation, type NavigatorScreenParams} from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';
import type {ComponentType} from 'react';

export type TabName = 'Chats' | 'Feed' | 'Wallet' | 'Business' | 'Assistant';
type TabParams = Record<TabName, undefined>;

export interface SendParams {
  recipientId?: string;
}

interface InvoiceEditorParams {
  invoiceId?: string;
  prefill?: {
    customerName?: string;
    items?: {description: string; quantity: string; unitPriceMinor: number}[];
    currency?: string;
    taxRatePct?: string;
    dueDate?: string;
    notes?: string;
  };
}

/** The routes that features open in each other. Each merges its private ones into this. */
export interface RouteParams {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Send: SendParams | undefined;
  Receipt: {transactionId: string};
  AddMoney: {currency?: string} | undefined;
  Withdraw: {currency?: string} | undefined;
  Conversation: {conversationId: string};
  FindPeople: undefined;
  Call: {callId: string};
  InvoiceEditor: InvoiceEditorParams | undefined;
  InvoiceDetail: {invoiceId: string};
  PayInvoice: {invoiceId: string};
  Records: undefined;
  Compose: {asBusiness?: boolean} | undefined;
  Settings: undefined;
}

/** The same as a type alias, since the navigator does not accept an interface. */
export type Routes = {[Name in keyof RouteParams]: RouteParams[Name]};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;
export type AppNavigation = NativeStackNavigationProp<Routes>;

/** What a feature adds to the signed-in app. */
export interface AppFeature {
  tab?: {screen: ComponentType; useBadge?: () => number};
  screens?: {[Name in keyof Routes]?: ComponentType<ScreenProps<Name>>};
  /** Mounted once for as long as the user is signed in, whichever screen shows. */
  background?: ComponentType[];
}

export function useAppNavigation(): AppNavigation {
  return useNavigation<AppNavigation>();
}
