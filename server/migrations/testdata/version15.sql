-- One family's returned order. Every row has the same id, which keeps the references short.
INSERT INTO school_years VALUES (2027, 'current');
INSERT INTO schools (id, name, shop_enabled) VALUES (md5('')::uuid, 'Monteverde', true);
INSERT INTO suppliers (id, name, notice_email, language, handles_returns) VALUES (md5('')::uuid, 'Textil Norte', 'orders@norte.example', 'es', true);
INSERT INTO products (id, supplier_id, area, name, description, price_cents, vat_rate, variants, year_groups, has_licence, archived)
VALUES (md5('')::uuid, md5('')::uuid, 'uniform', 'Polo', '', 1650, 21, '{10}', '{}', false, false);
INSERT INTO accounts (id, role, email, full_name, language) VALUES (md5('')::uuid, 'parent', 'elena@cabas.example', 'Elena Ferrer', 'es');
INSERT INTO pupils (id, school_id, year_group, full_name) VALUES (md5('')::uuid, md5('')::uuid, 'Primary 4', 'Lucía Soler');
INSERT INTO payments (parent_id, idempotency_key, cart_hash, payment_ref, amount_cents, status, created_at)
VALUES (md5('')::uuid, 'key', 'hash', '7001ABCDEFGH', 1650, 'approved', now());
INSERT INTO orders (id, parent_id, number, status, total_cents, payment_ref, address_snapshot, created_at)
VALUES (md5('')::uuid, md5('')::uuid, '27-000001', 'delivered', 1650, '7001ABCDEFGH', '{}', now());
INSERT INTO order_lines (id, order_id, position, school_year, product_id, pupil_id, supplier_id, name, variant, qty, unit_cents, vat_rate, line_status)
VALUES (md5('')::uuid, md5('')::uuid, 0, 2027, md5('')::uuid, md5('')::uuid, md5('')::uuid, 'Polo', '10', 1, 1650, 21, 'delivered');
INSERT INTO return_requests (id, order_line_id, school_id, qty, reason, kind, method, handler, status, created_at)
VALUES (md5('')::uuid, md5('')::uuid, md5('')::uuid, 1, 'Too small', 'return', 'shop', 'shop', 'requested', now());
