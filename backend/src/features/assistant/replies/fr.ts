import type {en} from './en';

export const fr: typeof en = {
  help: 'Je réponds à partir de vos comptes et je prépare des factures. Essayez\u00a0:\n• Résume mes ventes de ce mois\n• Combien ai-je dépensé la semaine dernière\u00a0?\n• Qui me doit de l’argent\u00a0?\n• Quelles factures sont en retard\u00a0?\n• Qui sont mes meilleurs clients\u00a0?\n• Que reste-t-il à formaliser\u00a0?\n• Facture pour Awa, 3 sacs à 2000',
  declineTransfer:
    'Je ne peux ni envoyer ni déplacer d’argent. Pour payer quelqu’un, ouvrez Portefeuille et touchez Envoyer\u00a0; c’est vous qui validez.',
  declineChange:
    'Je ne fais que lire vos comptes\u00a0: je ne peux rien enregistrer, modifier ni supprimer. Faites-le dans l’onglet Entreprise.',
  noBusiness:
    'Vous n’avez pas encore d’entreprise, donc pas de comptes à lire. Créez-la dans l’onglet Entreprise. Je peux déjà préparer une facture.',
  period: {all: 'Depuis le début', range: 'Du {{from}} au {{to}}'},
  summary: {
    sales: '{{period}}\u00a0: vos ventes et autres recettes s’élèvent à {{income}}.',
    expenses: '{{period}}\u00a0: vos dépenses s’élèvent à {{expenses}}.',
    profit: '{{period}}\u00a0: vous avez fait un bénéfice de {{profit}}.',
    loss: '{{period}}\u00a0: vous avez fait une perte de {{profit}}.',
    both: '• Recettes\u00a0: {{income}}\n• Dépenses\u00a0: {{expenses}}',
    noSales: '{{period}}\u00a0: aucune vente ni autre recette n’est enregistrée.',
    noExpenses: '{{period}}\u00a0: aucune dépense n’est enregistrée.',
    nothing: '{{period}}\u00a0: aucune recette ni dépense n’est enregistrée.',
    unpaid: 'Une facture compte une fois payée. Vos clients vous doivent encore {{total}}.',
  },
  customerRow_one: '• {{name}}\u00a0: {{total}} ({{count}} facture)',
  customerRow_other: '• {{name}}\u00a0: {{total}} ({{count}} factures)',
  row: '• {{name}}\u00a0: {{total}}',
  more: '…la suite est dans l’onglet Entreprise.',
  debtors: {
    some_one: 'On vous doit {{total}} sur {{count}} facture\u00a0:',
    some_other: 'On vous doit {{total}} sur {{count}} factures\u00a0:',
    none: 'Personne ne vous doit rien sur une facture envoyée.',
    named: 'Reste à payer\u00a0:',
    settled: '{{name}} n’a aucune facture impayée.',
    unknown: 'Vous n’avez aucun client nommé «\u00a0{{name}}\u00a0».',
  },
  overdue: {
    some_one: '{{count}} facture est en retard, pour {{total}}\u00a0:',
    some_other: '{{count}} factures sont en retard, pour {{total}} en tout\u00a0:',
    row: '• {{number}}, {{name}}\u00a0: {{total}}, échéance le {{date}}',
    none: 'Aucune facture n’est en retard.',
  },
  topCustomers: {
    some: '{{period}}\u00a0: vos meilleurs clients, selon les factures payées\u00a0:',
    none: '{{period}}\u00a0: aucune facture n’a été payée, donc pas encore de classement.',
  },
  formalization: {
    complete: 'Votre liste de formalisation est complète.',
    missing: 'Il manque encore à votre liste de formalisation\u00a0:',
    where: 'Complétez-les dans l’onglet Entreprise, sur le profil de l’entreprise.',
    name: 'Nom de l’entreprise',
    category: 'Catégorie',
    contactPhone: 'Téléphone de contact',
    taxId: 'Numéro fiscal',
    registrationNumber: 'Numéro d’immatriculation',
    registrationStatus: 'Statut «\u00a0Immatriculée\u00a0»',
  },
  draft: {
    ready: 'Voici un brouillon de facture pour {{name}}\u00a0:',
    line: '• {{quantity}} × {{description}} à {{price}}',
    tax: '• Taxe de {{rate}} %\u00a0: {{tax}}',
    total: 'Total\u00a0: {{total}}',
    due: 'Échéance\u00a0: {{date}}',
    unsaved: 'Rien n’est enregistré tant que vous ne touchez pas Enregistrer dans l’éditeur.',
    tooLong: 'C’est trop pour une facture. Raccourcissez les noms ou retirez des lignes.',
  },
  ask: {
    everything: 'Pour qui, et qu’avez-vous vendu\u00a0? Par exemple\u00a0: Awa, 3 sacs à 2000',
    customer: 'Pour qui est cette facture\u00a0?',
    lines:
      'Que faut-il facturer à {{name}}, et à quel prix\u00a0? Par exemple\u00a0: 3 sacs à 2000',
    description: 'À quoi correspond le montant de {{price}}\u00a0?',
    price: 'Quel est le prix unitaire pour «\u00a0{{goods}}\u00a0»\u00a0?',
    eachOrTotal:
      'Pour «\u00a0{{goods}}\u00a0», {{price}} est-il le prix de chacun, ou le total\u00a0?',
  },
  unsure: {
    wording:
      'Je ne sais pas comment lire «\u00a0{{quote}}\u00a0». Donnez la quantité, l’article et le prix de chaque ligne\u00a0: Facture pour Awa, 3 sacs à 2000, livraison 500',
    amount:
      'Je préfère ne pas deviner «\u00a0{{quote}}\u00a0». Redites-le avec le montant entier en chiffres, par exemple 2500.',
    ambiguous:
      '«\u00a0{{quote}}\u00a0» peut désigner des milliers ou des décimales. Redites-le sans séparateur de milliers.',
    too_many_decimals:
      '«\u00a0{{quote}}\u00a0» a trop de décimales pour la devise {{currency}}. Redites-le avec le prix exact.',
    too_large: 'Ce montant est trop élevé pour une facture.',
    currency:
      'Vos factures sont en {{currency}} et je ne peux pas convertir «\u00a0{{quote}}\u00a0». Redites-le en {{currency}}.',
    quantity:
      'La quantité «\u00a0{{quote}}\u00a0» n’est pas claire. Donnez un nombre simple supérieur à zéro, comme 1500 ou 2,5.',
    tax: 'La taxe n’est pas claire. Donnez les prix hors taxe et un seul taux, par exemple «\u00a0TVA 18 %\u00a0».',
    discount:
      'Une facture n’a pas de ligne de remise ni d’acompte. Donnez-moi les prix qui restent à payer.',
    dueDate:
      'Je n’ai pas pu lire «\u00a0{{quote}}\u00a0» comme une date à venir. Essayez «\u00a0échéance vendredi\u00a0» ou «\u00a0à payer dans 14 jours\u00a0».',
    period:
      'De quelle période parlez-vous\u00a0? Essayez «\u00a0le mois dernier\u00a0», «\u00a0en mars\u00a0» ou «\u00a0du 1er au 15 mars\u00a0».',
  },
};
