export const entriesOfPayment = `
-- Payment ids rise with time, so a block-range index finds their entries and costs a posting next to nothing.
create index entries_of_payment on entries using brin (payment_id) with (autosummarize = on);
`;
