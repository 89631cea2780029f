export const joinedForms = `
alter table invoice_attempts add column joined_form_keys uuid[] not null default '{}';
`;
