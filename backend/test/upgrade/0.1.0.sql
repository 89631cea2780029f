-- Rows that version 0.1.0 wrote in a sandbox, from pg_dump --data-only --column-inserts.
INSERT INTO users (id, phone, email, handle, display_name, photo_url, country, default_currency, language, frozen_at, hold_until, deleted_at, created_at) VALUES
	('01a2ea93-6d4b-7000-8000-061796fefdf9', '+2348034343802', NULL, 'user_933760554274', 'Test User', NULL, 'NG', 'NGN', 'en', NULL, NULL, NULL, '2027-01-15 09:00:00+00'),
	('01a2ea93-6d7d-7000-8000-0fffae7b0b1a', '+2348036063472', NULL, 'user_317513968253', 'Test User', NULL, 'NG', 'NGN', 'en', NULL, NULL, NULL, '2027-01-15 09:00:00+00');
INSERT INTO accounts (id, name, kind, user_id, currency, balance_minor, entry_count) OVERRIDING SYSTEM VALUE VALUES
	(2, 'provider:test/NGN/clearing', 'clearing', NULL, 'NGN', -800000, 2),
	(1, '01a2ea93-6d4b-7000-8000-061796fefdf9/NGN/available', 'available', '01a2ea93-6d4b-7000-8000-061796fefdf9', 'NGN', 400000, 3),
	(3, '01a2ea93-6d7d-7000-8000-0fffae7b0b1a/NGN/available', 'available', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'NGN', 390000, 4),
	(4, '01a2ea93-6d7d-7000-8000-0fffae7b0b1a/NGN/held', 'held', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'NGN', 0, 2),
	(5, 'provider:sandbox/NGN/clearing', 'clearing', NULL, 'NGN', 10000, 1);
INSERT INTO assistant_messages (id, seq, user_id, client_id, role, text, proposal, intent, created_at) OVERRIDING SYSTEM VALUE VALUES
	('01a2ea93-70a7-7000-8000-5a7f14a69e18', 1, '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'fc29b660-7113-4cd0-828b-a1a1c49af653', 'user', 'Draft an invoice for zebracorn, 3 bags at 2,000', NULL, NULL, '2027-01-15 09:00:00+00'),
	('01a2ea93-70a7-7000-8000-5d80bf7c46aa', 2, '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'fc29b660-7113-4cd0-828b-a1a1c49af653', 'assistant', 'Here is a draft invoice for zebracorn:
• 3 × bags at ₦2,000.00
Total: ₦6,000.00
Nothing is saved until you tap Save in the editor.', '{"items": [{"quantity": "3", "description": "bags", "unitPriceMinor": 200000}], "currency": "NGN", "customerName": "zebracorn"}', '{"tool": "draft_invoice", "draft": {"lines": [{"quantity": "3", "description": "bags", "unitPriceMinor": 200000}], "customerName": "zebracorn"}, "currency": "NGN"}', '2027-01-15 09:00:00+00');
INSERT INTO assistant_usage (user_id, used, resets_at) VALUES
	('01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 1, '2027-01-15 23:00:00+00');
INSERT INTO businesses (id, owner_id, name, category, logo_id, address_text, contact_phone, tax_id, registration_number, registration_status, payout_account, country, currency, currency_fixed, time_zone, invoice_prefix, next_invoice_number, closed_at, created_at) VALUES
	('01a2ea93-6ff9-7000-8000-44192c82a7d7', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'Ama Stores', 'retail', NULL, NULL, NULL, 'zebracorn', NULL, 'unregistered', NULL, 'NG', 'NGN', true, 'Africa/Lagos', 'INV', 2, NULL, '2027-01-15 09:00:00+00');
INSERT INTO calls (id, conversation_id, caller_id, callee_id, state, busy, due_at, started_at, ended_at, created_at) VALUES
	('01a2ea93-7121-7000-8000-6b79fedf08ef', '3d7bdd34-f4d1-5966-a5f4-892df4ec6cb4', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', '01a2ea93-6d4b-7000-8000-061796fefdf9', 'missed', false, NULL, NULL, '2027-01-15 09:00:10+00', '2027-01-15 09:00:10+00');
INSERT INTO conversations (id, low_id, high_id, last_seq, last_message_at, low_unread, high_unread, low_delivered, high_delivered, low_read, high_read, low_deleted, high_deleted, low_blocks, high_blocks) VALUES
	('3d7bdd34-f4d1-5966-a5f4-892df4ec6cb4', '01a2ea93-6d4b-7000-8000-061796fefdf9', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 4, '2027-01-15 09:00:10+00', 3, 1, 0, 0, 0, 0, 0, 0, false, false);
INSERT INTO customers (id, business_id, client_id, name, phone, email, user_id, sort_name, search_text, created_at) VALUES
	('01a2ea93-7006-7000-8000-487e9c90d4da', '01a2ea93-6ff9-7000-8000-44192c82a7d7', 'fc29b660-7113-4cd0-828b-a1a1c49af653', 'zebracorn', NULL, NULL, NULL, 'zebracorn', 'zebracorn', '2027-01-15 09:00:00+00');
INSERT INTO sessions (id, user_id, device_label, generation, created_account, proven, wrong_pins, wrong_recovery_codes, recovery_tries_reset_at, created_at, refreshed_at, ended_at) VALUES
	('01a2ea93-6d51-7000-8000-0a87aed02c40', '01a2ea93-6d4b-7000-8000-061796fefdf9', 'First phone', 0, true, true, 0, 0, NULL, '2027-01-15 09:00:00+00', '2027-01-15 09:00:00+00', NULL),
	('01a2ea93-6d81-7000-8000-12e0fde3c963', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'First phone', 0, true, true, 0, 0, NULL, '2027-01-15 09:00:00+00', '2027-01-15 09:00:00+00', NULL),
	('01a2ea93-6dff-7000-8000-239bad1f835d', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'zebracorn', 0, false, false, 0, 0, NULL, '2027-01-15 09:00:00+00', '2027-01-15 09:00:00+00', NULL);
INSERT INTO device_keys (session_id, public_key, created_at) VALUES
	('01a2ea93-6d81-7000-8000-12e0fde3c963', 'MIIBIjANBgkqhkiG9w0BAQEFAAOCAQ8AMIIBCgKCAQEA4GY8JIpFaNEg35FXkjqa/6cLDw+xAxJKqFsxgxqFR1bf0Zv6SkkPjfiM2A6xKsREtNpgo9u3iXI9y6p3AmdGQEQueVNmTd++EGNhS+2gRxFSSMS0fwK5ZQ8kR7onukvvuUO4HzdSeETE5U9QfE/qMBzGJhFIgCiB7yW8DgOfLOJfukvjQtqAn2qDqbjD8o8jX6YukKjapXm1Rd1oz8KUxetOGa2fKwVE/bcmc0A0Dm90penKNaW3VL9wPxJZckbLzl9cV/jDiUJrisUKYcek1cXCE6g/HoZYFPXXT3s55NPl9lbDb7sosjyKaBt7ItWMUG0hPKvfgabgXWVEuOFXmQIDAQAB', '2027-01-15 09:00:10+00');
INSERT INTO entries (account_id, "position", payment_id, step, amount_minor, balance_after_minor, created_at) VALUES
	(2, 1, '01a2ea93-6dc7-7000-8000-14e4cef7e51f', 1, -400000, -400000, '2027-01-15 09:00:00+00'),
	(1, 1, '01a2ea93-6dc7-7000-8000-14e4cef7e51f', 1, 400000, 400000, '2027-01-15 09:00:00+00'),
	(2, 2, '01a2ea93-6ddf-7000-8000-1b89072c4a31', 1, -400000, -800000, '2027-01-15 09:00:00+00'),
	(3, 1, '01a2ea93-6ddf-7000-8000-1b89072c4a31', 1, 400000, 400000, '2027-01-15 09:00:00+00'),
	(3, 2, '01a2ea93-6ea6-7000-8000-320a0d189483', 0, -10000, 390000, '2027-01-15 09:00:00+00'),
	(1, 2, '01a2ea93-6ea6-7000-8000-320a0d189483', 0, 10000, 410000, '2027-01-15 09:00:00+00'),
	(1, 3, '01a2ea93-6ee2-7000-8000-37ee0bfd2336', 0, -10000, 400000, '2027-01-15 09:00:00+00'),
	(3, 3, '01a2ea93-6ee2-7000-8000-37ee0bfd2336', 0, 10000, 400000, '2027-01-15 09:00:00+00'),
	(3, 4, '01a2ea93-6f1c-7000-8000-38c8b6b403f8', 0, -10000, 390000, '2027-01-15 09:00:00+00'),
	(4, 1, '01a2ea93-6f1c-7000-8000-38c8b6b403f8', 0, 10000, 10000, '2027-01-15 09:00:00+00'),
	(4, 2, '01a2ea93-6f1c-7000-8000-38c8b6b403f8', 1, -10000, 0, '2027-01-15 09:00:02+00'),
	(5, 1, '01a2ea93-6f1c-7000-8000-38c8b6b403f8', 1, 10000, 10000, '2027-01-15 09:00:02+00');
INSERT INTO installation (only_row, mode, pepper_check) VALUES
	(true, 'sandbox', 'r3XB43Lo');
INSERT INTO invoices (id, business_id, client_id, version, edit_id, customer_id, items, tax_rate_pct, subtotal_minor, tax_minor, total_minor, due_date, notes, status, number, issue_date, seller, buyer, link_token, paid_at, paid_date, paid_via, transaction_id, payer_id, created_at) VALUES
	('01a2ea93-7034-7000-8000-4e2acdbf594d', '01a2ea93-6ff9-7000-8000-44192c82a7d7', 'fc29b660-7113-4cd0-828b-a1a1c49af653', 1, NULL, '01a2ea93-7006-7000-8000-487e9c90d4da', '[{"quantity": "1", "description": "zebracorn", "unitPriceMinor": 10000}]', '0', 10000, 0, 10000, '2027-02-15', NULL, 'draft', NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, NULL, '2027-01-15 09:00:00+00'),
	('01a2ea93-7050-7000-8000-51dbc763cf90', '01a2ea93-6ff9-7000-8000-44192c82a7d7', 'dc355d42-a0b0-46bc-b7be-9d4674b5220c', 1, NULL, '01a2ea93-7006-7000-8000-487e9c90d4da', '[{"quantity": "1", "description": "zebracorn", "unitPriceMinor": 10000}]', '0', 10000, 0, 10000, '2027-02-15', NULL, 'sent', 'INV-00001', '2027-01-15', '{"name": "Ama Stores", "taxId": "zebracorn", "addressText": null, "contactPhone": null, "registrationNumber": null}', '{"name": "zebracorn", "email": null, "phone": null}', 'QQB2TGTFSD5TXGASK4KEH6K27T', NULL, NULL, NULL, NULL, NULL, '2027-01-15 09:00:00+00');
INSERT INTO invoice_totals (business_id, status, paid_month, count, total_minor) VALUES
	('01a2ea93-6ff9-7000-8000-44192c82a7d7', 'draft', '', 1, 10000),
	('01a2ea93-6ff9-7000-8000-44192c82a7d7', 'sent', '', 1, 10000);
INSERT INTO media (id, owner_id, client_id, width, height, sweep_at, created_at) VALUES
	('01a2ea93-6fa5-7000-8000-43a589d9dc0f', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'a59de7fa-2be9-4027-a5d8-a82d9985882b', 40, 30, NULL, '2027-01-15 09:00:00+00');
INSERT INTO media_attachments (subject, media_id, everyone, viewer_id) VALUES
	('record:01a2ea93-707e-7000-8000-555eb2c17d32', '01a2ea93-6fa5-7000-8000-43a589d9dc0f', false, NULL);
INSERT INTO messages (conversation_id, seq, id, sender_id, client_id, kind, body, media_id, ref_id, details, silent, hidden_from, created_at) VALUES
	('3d7bdd34-f4d1-5966-a5f4-892df4ec6cb4', 1, '01a2ea93-6ea6-7000-8000-320a0d189483', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', '01a2ea93-6ea6-7000-8000-320a0d189483', 'payment', NULL, NULL, '01a2ea93-6ea6-7000-8000-320a0d189483', NULL, false, '{}', '2027-01-15 09:00:00+00'),
	('3d7bdd34-f4d1-5966-a5f4-892df4ec6cb4', 2, '01a2ea93-6ee2-7000-8000-37ee0bfd2336', '01a2ea93-6d4b-7000-8000-061796fefdf9', '01a2ea93-6ee2-7000-8000-37ee0bfd2336', 'payment', NULL, NULL, '01a2ea93-6ee2-7000-8000-37ee0bfd2336', NULL, false, '{}', '2027-01-15 09:00:00+00'),
	('3d7bdd34-f4d1-5966-a5f4-892df4ec6cb4', 3, '01a2ea93-6f6d-7000-8000-3dc7eb1e0816', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'fc29b660-7113-4cd0-828b-a1a1c49af653', 'text', 'zebracorn', NULL, NULL, NULL, false, '{}', '2027-01-15 09:00:00+00'),
	('3d7bdd34-f4d1-5966-a5f4-892df4ec6cb4', 4, '01a2ea93-714d-7000-8000-6fddaffda1ff', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', '01a2ea93-714d-7000-8000-6fddaffda1ff', 'call', NULL, NULL, '01a2ea93-7121-7000-8000-6b79fedf08ef', '{"busy": false, "state": "missed", "seconds": 0}', false, '{}', '2027-01-15 09:00:10+00');
INSERT INTO passkeys (id, user_id, session_id, credential_id, public_key, counter, created_at, last_used_at) VALUES
	('01a2ea93-6e73-7000-8000-290d64e740b3', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', '01a2ea93-6d81-7000-8000-12e0fde3c963', 'gJFUvr3vuZ8bnljyiupZeg', 'pQECAyYgASFYIOXRBWcXocHR3PZLgKUEBLzdJUQrdQq3KqKnUoZfkBUFIlggW8Vc7w0OVzLuYs63Q3SWbFW7S9fxypi_zzDCklkNIuQ', 0, '2027-01-15 09:00:00+00', NULL);
INSERT INTO payments (id, user_id, idempotency_key, action, target, amount_minor, currency, status, refusal, sender_id, recipient_id, sender_name, recipient_name, sender_search, recipient_search, note, reference, receipt_secret, related_id, provider_ref, failure_reason, last_step, created_at) VALUES
	('01a2ea93-6dc7-7000-8000-14e4cef7e51f', '01a2ea93-6d4b-7000-8000-061796fefdf9', 'e44f96ac-c74c-46e3-815c-49b1881c5570', 'topup', 'test', 400000, 'NGN', 'completed', NULL, NULL, '01a2ea93-6d4b-7000-8000-061796fefdf9', 'Test', 'Test User', 'test', 'test user', NULL, '5J42-BQ28-N1PK', 'VNRY77PVARWF19W6DF5C', NULL, NULL, NULL, 1, '2027-01-15 09:00:00+00'),
	('01a2ea93-6ddf-7000-8000-1b89072c4a31', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'a96d1096-52d4-4161-8092-64313a6112dd', 'topup', 'test', 400000, 'NGN', 'completed', NULL, NULL, '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'Test', 'Test User', 'test', 'test user', NULL, 'MJY0-C183-HW1N', 'BSFEH1EJR14A1DJCKQCY', NULL, NULL, NULL, 1, '2027-01-15 09:00:00+00'),
	('01a2ea93-6ea6-7000-8000-320a0d189483', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'fc29b660-7113-4cd0-828b-a1a1c49af653', 'transfer', '01a2ea93-6d4b-7000-8000-061796fefdf9', 10000, 'NGN', 'completed', NULL, '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', '01a2ea93-6d4b-7000-8000-061796fefdf9', 'Test User', 'Test User', 'test user', 'test user', 'zebracorn', 'BE15-QX28-B8XA', 'VJPJB7NGY5Q51J4GZ1PH', NULL, NULL, NULL, 0, '2027-01-15 09:00:00+00'),
	('01a2ea93-6ee2-7000-8000-37ee0bfd2336', '01a2ea93-6d4b-7000-8000-061796fefdf9', '3c773463-23ee-4ad1-923a-13b2bb1038fb', 'transfer', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 10000, 'NGN', 'completed', NULL, '01a2ea93-6d4b-7000-8000-061796fefdf9', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'Test User', 'Test User', 'test user', 'test user', 'zebracorn', 'ZX9V-N9HN-YM70', '11VTG3DREAW24GCD69XT', NULL, NULL, NULL, 0, '2027-01-15 09:00:00+00'),
	('01a2ea93-6f1c-7000-8000-38c8b6b403f8', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', '1cac7ec5-d562-4acf-9d3f-b7307f66412e', 'withdrawal', 'mobile_money:+2348036063472', 10000, 'NGN', 'completed', NULL, '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', NULL, 'Test User', '+234 •••• 3472', 'test user', '+234 •••• 3472', NULL, 'CAKA-Q9DR-Y0X2', 'WPAJB6ZYQQ94G3XB9R5V', NULL, 'SBX360FDEFD19D0B4', NULL, 1, '2027-01-15 09:00:00+00'),
	('01a2ea93-71fd-7000-8000-725f897bf10f', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', '73a38617-3bbf-4324-901f-2747fdf0bf31', 'topup', '+2348036063472', 50000, 'NGN', 'pending', NULL, NULL, '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', '+234 •••• 3472', 'Test User', '+234 •••• 3472', 'test user', NULL, 'K5WA-HG8H-72YS', 'C701DWBPVAAWKAZDWW8A', NULL, NULL, NULL, 0, '2027-01-15 09:00:10+00');
INSERT INTO pins (user_id, pin_hash, recovery_hash, recovery_code_saved, strikes, locked_until, claimed_by, claim_ends_at, operator_code_hash, operator_code_expires_at) VALUES
	('01a2ea93-6d4b-7000-8000-061796fefdf9', '$argon2id$v=19$m=19456,t=2,p=1$eHr+ptDATuBBfn21kS/u9w$2L4Q41AjS6TlT4YvAkad6+6cZju5os9u6wGXfGyNkCo', '3rjXsb3ep9xU5LPDIuIRqx-04ZEz9W0pJzEeOdeV2go', false, 0, NULL, NULL, NULL, NULL, NULL),
	('01a2ea93-6d7d-7000-8000-0fffae7b0b1a', '$argon2id$v=19$m=19456,t=2,p=1$yVNrCXPnZNkIL+TSgxOZ+w$e+GgyQxpGKmm0d34svNA8W9CRDGjnJvUwBy2zWe8qUY', 'gwYUgaMtvdy7entMqnQsRECP801vAuTPJv9BZWKDqLk', false, 0, NULL, NULL, NULL, NULL, NULL);
INSERT INTO posts (id, author_id, owner_id, client_id, text, image_ids, like_count, created_at) VALUES
	('01a2ea93-70b2-7000-8000-608f4717311e', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'fc29b660-7113-4cd0-828b-a1a1c49af653', 'Open today', '{}', 0, '2027-01-15 09:00:00+00');
INSERT INTO provider_requests (id, payment_id, kind, provider, amount_minor, currency, party, reference, refund_of, callback_secret, state, handle, provider_ref, reported_minor, sends, polls, next_poll_at, created_at, finished_at) VALUES
	('9970a4ae-d7b0-4467-a4ad-f7f0739948b2', '01a2ea93-6f1c-7000-8000-38c8b6b403f8', 'payout', 'sandbox', 10000, 'NGN', '{"kind": "mobile_money", "phone": "+2348036063472"}', 'CAKA-Q9DR-Y0X2', NULL, 'BWPQ4KP0P837PKFNSZEZJQ46R3KWZEZD', 'completed', 'requeststates/9970a4ae-d7b0-4467-a4ad-f7f0739948b2', 'SBX360FDEFD19D0B4', 10000, 1, 2, NULL, '2027-01-15 09:00:00+00', '2027-01-15 09:00:02+00'),
	('c16b3ea7-b438-44ec-8963-be57312c6771', '01a2ea93-71fd-7000-8000-725f897bf10f', 'collection', 'sandbox', 50000, 'NGN', '{"kind": "mobile_money", "phone": "+2348036063472"}', 'K5WA-HG8H-72YS', NULL, '3A8GEQ6T9C9E4HBSAP8HGXR3CG7CGXXQ', 'open', 'requeststates/c16b3ea7-b438-44ec-8963-be57312c6771', NULL, NULL, 1, 1, '2027-01-15 09:00:11+00', '2027-01-15 09:00:10+00', NULL);
INSERT INTO record_totals (business_id, span, start, kind, category_key, count, total_minor) VALUES
	('01a2ea93-6ff9-7000-8000-44192c82a7d7', 'day', '2027-01-15', 'expense', 'zebracorn', 1, 500),
	('01a2ea93-6ff9-7000-8000-44192c82a7d7', 'month', '2027-01-01', 'expense', 'zebracorn', 1, 500),
	('01a2ea93-6ff9-7000-8000-44192c82a7d7', 'year', '2027-01-01', 'expense', 'zebracorn', 1, 500);
INSERT INTO records (id, business_id, client_id, version, edit_id, kind, category, category_key, amount_minor, date, note, receipt_id, invoice_id, created_at) VALUES
	('01a2ea93-707e-7000-8000-555eb2c17d32', '01a2ea93-6ff9-7000-8000-44192c82a7d7', 'fc29b660-7113-4cd0-828b-a1a1c49af653', 1, NULL, 'expense', 'zebracorn', 'zebracorn', 500, '2027-01-15', NULL, '01a2ea93-6fa5-7000-8000-43a589d9dc0f', NULL, '2027-01-15 09:00:00+00');
INSERT INTO saved_destinations (id, user_id, line, destination, used_at) VALUES
	('01a2ea93-70e9-7000-8000-64000b6c3158', '01a2ea93-6d7d-7000-8000-0fffae7b0b1a', 'mobile_money:+2348036063472', '{"kind": "mobile_money", "phone": "+2348036063472"}', '2027-01-15 09:00:02+00');
INSERT INTO security_notices (session_id, id, kind, device_label, created_at) VALUES
	('01a2ea93-6d81-7000-8000-12e0fde3c963', '01a2ea93-6e00-7000-8000-25ba36ba5003', 'new_device', 'zebracorn', '2027-01-15 09:00:00+00'),
	('01a2ea93-6dff-7000-8000-239bad1f835d', '01a2ea93-6e75-7000-8000-2cda86c76568', 'passkey_added', 'First phone', '2027-01-15 09:00:00+00');
SELECT pg_catalog.setval('accounts_id_seq', 5, true);
SELECT pg_catalog.setval('assistant_messages_seq_seq', 2, true);
