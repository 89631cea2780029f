export const bulkTotals = `
-- Within one transaction, each update of a running total is slower than the last. So erasing long
-- books must not touch the totals once for each row.
create function uncount_records() returns trigger language plpgsql as $$
begin
  insert into record_totals as totals
  select business_id, span, date_trunc(span, date::timestamp)::date as start, kind, category_key,
    -count(*), -sum(amount_minor)
  from deleted, unnest(array['day', 'month', 'year']) as span
  group by business_id, span, start, kind, category_key
  on conflict on constraint record_totals_pkey do update
  set count = totals.count + excluded.count, total_minor = totals.total_minor + excluded.total_minor;
  return null;
end $$;

create trigger records_uncounted after delete on records referencing old table as deleted
  for each statement execute function uncount_records();

create or replace trigger records_counted after insert or update on records
  for each row execute function recount_record();

create function recount_invoices() returns trigger language plpgsql as $$
begin
  insert into invoice_totals as totals
  select business_id, status, coalesce(to_char(paid_date::timestamp, 'YYYY-MM'), '') as paid_month,
    count(*) * tg_argv[0]::integer, sum(total_minor) * tg_argv[0]::integer
  from changed group by business_id, status, paid_month
  on conflict on constraint invoice_totals_pkey do update
  set count = totals.count + excluded.count, total_minor = totals.total_minor + excluded.total_minor;
  return null;
end $$;

drop trigger invoices_counted on invoices;
drop function recount_invoice, count_invoice;
create trigger invoices_added after insert on invoices referencing new table as changed
  for each statement execute function recount_invoices('1');
create trigger invoices_as_they_are after update on invoices referencing new table as changed
  for each statement execute function recount_invoices('1');
create trigger invoices_as_they_were after update on invoices referencing old table as changed
  for each statement execute function recount_invoices('-1');
create trigger invoices_deleted after delete on invoices referencing old table as changed
  for each statement execute function recount_invoices('-1');
`;
