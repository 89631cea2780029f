import type {Language} from '../api/common';

const en = {
  columns: ['Date', 'Type', 'Category', 'Amount', 'Currency', 'Note', 'Invoice ID'],
  kinds: {income: 'Income', expense: 'Expense'},
  categories: {
    sales: 'Sales',
    services: 'Services',
    other: 'Other',
    stock: 'Stock',
    transport: 'Transport',
    rent: 'Rent',
    wages: 'Wages',
    utilities: 'Power and water',
    airtime: 'Airtime and data',
    equipment: 'Equipment',
    taxes: 'Taxes and fees',
  },
};

export const RECORD_WORDS: Record<Language, typeof en> = {
  en,
  fr: {
    columns: ['Date', 'Type', 'Catégorie', 'Montant', 'Devise', 'Note', 'Identifiant de facture'],
    kinds: {income: 'Recette', expense: 'Dépense'},
    categories: {
      sales: 'Ventes',
      services: 'Services',
      other: 'Autre',
      stock: 'Stock',
      transport: 'Transport',
      rent: 'Loyer',
      wages: 'Salaires',
      utilities: 'Eau et électricité',
      airtime: 'Crédit et données',
      equipment: 'Matériel',
      taxes: 'Impôts et taxes',
    },
  },
  sw: {
    columns: ['Tarehe', 'Aina', 'Kundi', 'Kiasi', 'Sarafu', 'Maelezo', 'Kitambulisho cha ankara'],
    kinds: {income: 'Mapato', expense: 'Matumizi'},
    categories: {
      sales: 'Mauzo',
      services: 'Huduma',
      other: 'Mengineyo',
      stock: 'Bidhaa',
      transport: 'Usafiri',
      rent: 'Kodi ya pango',
      wages: 'Mishahara',
      utilities: 'Umeme na maji',
      airtime: 'Muda wa maongezi na data',
      equipment: 'Vifaa',
      taxes: 'Kodi na ada',
    },
  },
};

/** Our own categories are translated. Any other stays as it was written. */
export function recordCategoryName(category: string, language: Language): string {
  const key = category.toLowerCase();
  const {categories} = RECORD_WORDS[language];
  return Object.hasOwn(categories, key) ? categories[key as keyof typeof categories] : category;
}
