import type {CountryCode, Destination, RegistrationStatus} from '@amps/core';
import type {ColumnType, Generated, Selectable} from 'kysely';

interface BusinessesTable {
  id: string;
  ownerId: string;
  name: string;
  category: string;
  logoId: string | null;
  addressText: string | null;
  contactPhone: string | null;
  taxId: string | null;
  registrationNumber: string | null;
  registrationStatus: RegistrationStatus;
  payoutAccount: ColumnType<Destination | null, never, string | null>;
  country: CountryCode;
  currency: string;
  currencyFixed: Generated<boolean>;
  timeZone: string;
  invoicePrefix: string;
  nextInvoiceNumber: Generated<number>;
  closedAt: Date | null;
  createdAt: Date;
}
export type BusinessRow = Selectable<BusinessesTable>;

export interface CustomerRow {
  id: string;
  businessId: string;
  clientId: string;
  name: string;
  phone: string | null;
  email: string | null;
  userId: string | null;
  sortName: string;
  searchText: string;
  createdAt: Date;
}

declare module '../../platform/database/tables' {
  interface Tables {
    businesses: BusinessesTable;
    customers: CustomerRow;
  }
}
