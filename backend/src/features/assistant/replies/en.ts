export const en = {
  help: 'I can answer from your books and draft invoices. Try:\n• Summarize this month’s sales\n• What did I spend last week?\n• Who owes me money?\n• Which invoices are overdue?\n• Who are my top customers?\n• What is left to formalize?\n• Invoice Ama, 3 bags at 2000',
  declineTransfer:
    'I can’t send or move money. To pay someone, open Wallet and tap Send; you approve it there yourself.',
  declineChange:
    'I only read your books, so I can’t save, change or delete anything. You can do that in the Business tab.',
  noBusiness:
    'You have no business yet, so there are no books to read. Create one in the Business tab. I can already draft an invoice.',
  period: {all: 'All time', range: '{{from}} to {{to}}'},
  summary: {
    sales: '{{period}}: your sales and other income come to {{income}}.',
    expenses: '{{period}}: your expenses come to {{expenses}}.',
    profit: '{{period}}: you made a profit of {{profit}}.',
    loss: '{{period}}: you made a loss of {{profit}}.',
    both: '• Income: {{income}}\n• Expenses: {{expenses}}',
    noSales: '{{period}}: no sales or other income are recorded.',
    noExpenses: '{{period}}: no expenses are recorded.',
    nothing: '{{period}}: no income or expenses are recorded.',
    unpaid: 'Invoices count once they are paid. Customers still owe you {{total}}.',
  },
  customerRow_one: '• {{name}}: {{total}} ({{count}} invoice)',
  customerRow_other: '• {{name}}: {{total}} ({{count}} invoices)',
  row: '• {{name}}: {{total}}',
  more: '…and more in the Business tab.',
  debtors: {
    some_one: 'You are owed {{total}} on {{count}} invoice:',
    some_other: 'You are owed {{total}} on {{count}} invoices:',
    none: 'Nobody owes you anything on a sent invoice.',
    named: 'Still to be paid:',
    settled: '{{name}} has no unpaid invoice.',
    unknown: 'You have no customer named “{{name}}”.',
  },
  overdue: {
    some_one: '{{count}} invoice is overdue, for {{total}}:',
    some_other: '{{count}} invoices are overdue, for {{total}} in all:',
    row: '• {{number}}, {{name}}: {{total}}, due {{date}}',
    none: 'No invoice is overdue.',
  },
  topCustomers: {
    some: '{{period}}: your top customers, by invoices paid:',
    none: '{{period}}: no invoice was paid, so there are no top customers yet.',
  },
  formalization: {
    complete: 'Your formalization checklist is complete.',
    missing: 'Still missing from your formalization checklist:',
    where: 'Fill these in under Business, in your business profile.',
    name: 'Business name',
    category: 'Category',
    contactPhone: 'Contact phone',
    taxId: 'Tax ID',
    registrationNumber: 'Registration number',
    registrationStatus: 'Status set to Registered',
  },
  draft: {
    ready: 'Here is a draft invoice for {{name}}:',
    line: '• {{quantity}} × {{description}} at {{price}}',
    tax: '• Tax at {{rate}}%: {{tax}}',
    total: 'Total: {{total}}',
    due: 'Due: {{date}}',
    unsaved: 'Nothing is saved until you tap Save in the editor.',
    tooLong: 'That is more than an invoice can hold. Use shorter names, or fewer lines.',
  },
  ask: {
    everything: 'Who is it for, and what did you sell? For example: Ama, 3 bags at 2000',
    customer: 'Who is this invoice for?',
    lines: 'What should I bill {{name}} for, and at what price? For example: 3 bags at 2000',
    description: 'What is the {{price}} for?',
    price: 'What is the price of one, for “{{goods}}”?',
    eachOrTotal: 'For “{{goods}}”, is {{price}} the price of each, or the total?',
  },
  unsure: {
    wording:
      'I’m not sure how to read “{{quote}}”. Give each line as quantity, item and price: Invoice Ama, 3 bags at 2000, delivery 500',
    amount:
      'I won’t guess at “{{quote}}”. Please say it again with the whole amount in digits, such as 2500.',
    ambiguous:
      '“{{quote}}” could mean thousands or decimals. Please say it again without a thousands mark.',
    too_many_decimals:
      '“{{quote}}” has more decimals than {{currency}} allows. Please say it again with the exact price.',
    too_large: 'That amount is too large for an invoice.',
    currency:
      'Your invoices are in {{currency}}, and I can’t convert “{{quote}}”. Please say it again in {{currency}}.',
    quantity:
      'I can’t be sure of the quantity “{{quote}}”. Use a plain number above zero, such as 1500 or 2.5.',
    tax: 'I’m not sure of the tax. Give the prices before tax, and one rate such as “15% VAT”.',
    discount:
      'An invoice has no line for discounts or deposits. Give me the prices that are left to pay.',
    dueDate:
      'I couldn’t read “{{quote}}” as a day from today on. Try “due Friday” or “due in 14 days”.',
    period:
      'I’m not sure which period you mean. Try “last month”, “in March” or “from 1 to 15 March”.',
  },
};
