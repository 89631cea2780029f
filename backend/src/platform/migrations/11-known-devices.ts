export const knownDevices = `
alter table sessions
  add column rotations timestamptz[] not null default '{}',
  add column end_cause text check (end_cause in ('signed_out', 'token_reused', 'removed'));

alter table sign_in_codes
  add column for_known_device boolean not null default false,
  drop constraint sign_in_codes_pkey,
  add primary key (identifier_hash, code_hash);
`;
