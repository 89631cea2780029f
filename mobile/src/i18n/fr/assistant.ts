import type {assistant as english} from '../en/assistant';

export const assistant: typeof english = {
  title: 'Assistant',
  introTitle: 'Des questions sur votre activité ?',
  intro:
    'Je lis vos propres comptes et je prépare des factures. Je n’enregistre rien et ne déplace jamais d’argent.',
  request: 'Votre demande',
  ask: 'Demander',
  working: 'Un instant…',
  openDraft: 'Ouvrir dans l’éditeur',
  offline: 'L’assistant a besoin d’une connexion.',
  tooLong: 'Limitez-vous à {{limit}} caractères.',
  left_one: '{{count}} demande restante aujourd’hui',
  left_other: '{{count}} demandes restantes aujourd’hui',
  prompts: {
    sales: 'Résume mes ventes de ce mois',
    draft: 'Prépare une facture',
    debtors: 'Qui me doit de l’argent ?',
    overdue: 'Quelles factures sont en retard ?',
    profit: 'Mon bénéfice du mois dernier',
    formalize: 'Que reste-t-il à formaliser ?',
  },
  problems: {
    assistant_limit:
      'Vous avez utilisé vos 30 demandes du jour. Vous pourrez recommencer après minuit.',
  },
};
