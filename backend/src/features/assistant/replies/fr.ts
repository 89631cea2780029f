import type {en} from './en';

export const fr: typeof en = {
  help: 'Je réponds à partir de vos comptes et je prépare des factures. Essayez :\n• Résume mes ventes de ce mois\n• Combien ai-je dépensé la semaine dernière ?\n• Qui me doit de l’argent ?\n• Quelles factures sont en retard ?\n• Qui sont mes meilleurs clients ?\n• Que reste-t-il à formaliser ?\n• Facture pour Awa, 3 sacs à 2000',
  declineTransfer:
    'Je ne peux ni envoyer ni déplacer d’argent. Pour payer quelqu’un, ouvrez Portefeuille et touchez Envoyer ; c’est vous qui validez.',
  declineChange:
    'Je ne fais que lire vos comptes : je ne peux rien enregistrer, modifier ni supprimer. Faites-le dans l’onglet Entreprise.',
  noBusiness:
    'Vous n’avez pas encore d’entreprise, donc pas de comptes à lire. Créez-la dans l’onglet Entreprise. Je peux déjà préparer une facture.',
  period: {all: 'Depuis le début', range: 'Du {{from}} au {{to}}'},
  summary: {
    sales: '{{period}} : vos ventes et autres recettes s’élèvent à {{income}}.',
    expenses: '{{period}} : vos dépenses s’élèvent à {{expenses}}.',
    profit: '{{period}} : vous avez fait un bénéfice de {{profit}}.',
    loss: '{{period}} : vous avez fait une perte de {{profit}}.',
    both: '• Recettes : {{income}}\n• Dépenses : {{expenses}}',
    noSales: '{{period}} : aucune vente ni autre recette n’est enregistrée.',
    noExpenses: '{{period}} : aucune dépense n’est enregistrée.',
    nothing: '{{period}} : aucune recette ni dépense n’est enregistrée.',
    unpaid: 'Une facture compte une fois payée. Vos clients vous doivent encore {{total}}.',
  },
  customerRow_one: '• {{name}} : {{total}} ({{count}} facture)',
  customerRow_other: '• {{name}} : {{total}} ({{count}} factures)',
  row: '• {{name}} : {{total}}',
  more: '…la suite est dans l’onglet Entreprise.',
  debtors: {
    some_one: 'On vous doit {{total}} sur {{count}} facture :',
    some_other: 'On vous doit {{total}} sur {{count}} factures :',
    none: 'Personne ne vous doit rien sur une facture envoyée.',
    named: 'Reste à payer :',
    settled: '{{name}} n’a aucune facture impayée.',
    unknown: 'Vous n’avez aucun client nommé « {{name}} ».',
  },
  overdue: {
    some_one: '{{count}} facture est en retard, pour {{total}} :',
    some_other: '{{count}} factures sont en retard, pour {{total}} en tout :',
    row: '• {{number}}, {{name}} : {{total}}, échéance le {{date}}',
    none: 'Aucune facture n’est en retard.',
  },
  topCustomers: {
    some: '{{period}} : vos meilleurs clients, selon les factures payées :',
    none: '{{period}} : aucune facture n’a été payée, donc pas encore de classement.',
  },
  formalization: {
    complete: 'Votre liste de formalisation est complète.',
    missing: 'Il manque encore à votre liste de formalisation :',
    where: 'Complétez-les dans l’onglet Entreprise, sur le profil de l’entreprise.',
    name: 'Nom de l’entreprise',
    category: 'Catégorie',
    contactPhone: 'Téléphone de contact',
    taxId: 'Numéro fiscal',
    registrationNumber: 'Numéro d’immatriculation',
    registrationStatus: 'Statut « Immatriculée »',
  },
  draft: {
    ready: 'Voici un brouillon de facture pour {{name}} :',
    line: '• {{quantity}} × {{description}} à {{price}}',
    tax: '• Taxe de {{rate}} % : {{tax}}',
    total: 'Total : {{total}}',
    due: 'Échéance : {{date}}',
    unsaved: 'Rien n’est enregistré tant que vous ne touchez pas Enregistrer dans l’éditeur.',
    tooLong: 'C’est trop pour une facture. Raccourcissez les noms ou retirez des lignes.',
  },
  ask: {
    everything: 'Pour qui, et qu’avez-vous vendu ? Par exemple : Awa, 3 sacs à 2000',
    customer: 'Pour qui est cette facture ?',
    lines: 'Que faut-il facturer à {{name}}, et à quel prix ? Par exemple : 3 sacs à 2000',
    description: 'À quoi correspond le montant de {{price}} ?',
    price: 'Quel est le prix unitaire pour « {{goods}} » ?',
    eachOrTotal: 'Pour « {{goods}} », {{price}} est-il le prix de chacun, ou le total ?',
  },
  unsure: {
    wording:
      'Je ne sais pas comment lire « {{quote}} ». Donnez la quantité, l’article et le prix de chaque ligne : Facture pour Awa, 3 sacs à 2000, livraison 500',
    amount:
      'Je préfère ne pas deviner « {{quote}} ». Redites-le avec le montant entier en chiffres, par exemple 2500.',
    ambiguous:
      '« {{quote}} » peut désigner des milliers ou des décimales. Redites-le sans séparateur de milliers.',
    too_many_decimals:
      '« {{quote}} » a trop de décimales pour la devise {{currency}}. Redites-le avec le prix exact.',
    too_large: 'Ce montant est trop élevé pour une facture.',
    currency:
      'Vos factures sont en {{currency}} et je ne peux pas convertir « {{quote}} ». Redites-le en {{currency}}.',
    quantity:
      'La quantité « {{quote}} » n’est pas claire. Donnez un nombre simple supérieur à zéro, comme 1500 ou 2,5.',
    tax: 'La taxe n’est pas claire. Donnez les prix hors taxe et un seul taux, par exemple « TVA 18 % ».',
    discount:
      'Une facture n’a pas de ligne de remise ni d’acompte. Donnez-moi les prix qui restent à payer.',
    dueDate:
      'Je n’ai pas pu lire « {{quote}} » comme une date à venir. Essayez « échéance vendredi » ou « à payer dans 14 jours ».',
    period:
      'De quelle période parlez-vous ? Essayez « le mois dernier », « en mars » ou « du 1er au 15 mars ».',
  },
  categories: {
    sales: 'Ventes',
    services: 'Services',
    stock: 'Stock',
    transport: 'Transport',
    rent: 'Loyer',
    wages: 'Salaires',
    utilities: 'Eau et électricité',
    airtime: 'Crédit téléphonique',
    equipment: 'Matériel',
    taxes: 'Impôts et taxes',
    other: 'Autre',
  },
};
