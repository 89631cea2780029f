import type {RecordKind} from '../api/records';

// These are what the app offers and translates. The server accepts any short text as a category.

export const BUSINESS_CATEGORIES = [
  'retail',
  'food',
  'farming',
  'fashion',
  'beauty',
  'transport',
  'construction',
  'repairs',
  'health',
  'education',
  'services',
  'other',
] as const;

/** The category of the income entry that a paid invoice makes. */
export const INVOICE_INCOME_CATEGORY = 'sales';

export const RECORD_CATEGORIES = {
  income: [INVOICE_INCOME_CATEGORY, 'services', 'other'],
  expense: [
    'stock',
    'transport',
    'rent',
    'wages',
    'utilities',
    'airtime',
    'equipment',
    'taxes',
    'other',
  ],
} as const satisfies Record<RecordKind, readonly string[]>;
