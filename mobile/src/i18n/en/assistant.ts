export const assistant = {
  title: 'Assistant',
  introTitle: 'Ask about your business',
  intro: 'I read your own books and draft invoices. I never save anything or move money.',
  request: 'Your request',
  ask: 'Ask',
  working: 'Working on it…',
  openDraft: 'Open in editor',
  offline: 'The assistant needs a connection.',
  tooLong: 'Shorten this to {{limit}} characters.',
  left_one: '{{count}} request left today',
  left_other: '{{count}} requests left today',
  prompts: {
    sales: "Summarize this month's sales",
    draft: 'Draft an invoice',
    debtors: 'Who owes me?',
    overdue: 'Which invoices are overdue?',
    profit: 'What was my profit last month?',
    formalize: 'What is left to formalize?',
  },
  problems: {
    assistant_limit: 'You have used today’s 30 requests. You can ask again after midnight.',
  },
};
