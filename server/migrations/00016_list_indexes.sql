-- +goose Up

-- Each list's name index includes the columns that the list filters on, so that finding a page reads no table row.
DROP INDEX pupils_name_index, accounts_role_index, products_name_index, shop_listings_school_index;
CREATE INDEX pupils_name_index ON pupils (archived, full_name, id)
INCLUDE (search_text, external_id, school_id, year_group, anonymised_at);
CREATE INDEX accounts_role_index ON accounts (role, full_name, id) INCLUDE (search_text, account_status);
CREATE INDEX products_name_index ON products (name, id) INCLUDE (search_text, archived, has_licence, area);
CREATE INDEX shop_listings_school_index ON shop_listings (school_id, (min_qty IS NULL), name, id) INCLUDE (search_text, min_qty, area);

-- These serve filters that match few rows, or none.
CREATE INDEX accounts_status_index ON accounts (account_status, full_name, id) WHERE role = 'parent';
CREATE INDEX products_archived_index ON products (archived, name, id) INCLUDE (search_text, area);
CREATE INDEX stock_moves_reason_index ON stock_moves (school_id, reason, position DESC);

-- A search is planned from the share of sampled values that match it. The default of 100 rates a rare name at 1%.
ALTER TABLE pupils ALTER search_text SET STATISTICS 500;
ALTER TABLE accounts ALTER search_text SET STATISTICS 500;

-- In the order in which the billing statement groups enrolments, with all that it reads of them.
DROP INDEX enrolments_activity_index;
CREATE INDEX enrolments_activity_index ON enrolments (activity_id, pupil_id, created_at)
INCLUDE (monthly_cents, joined_on, left_on, scheduled_on, scheduled_slot_id);

CREATE VIEW licence_pools AS
SELECT id AS product_id,
  (SELECT count(*) FROM licence_codes WHERE product_id = products.id AND status = 'free') AS free_count,
  (SELECT count(*) FROM licence_codes WHERE product_id = products.id AND status = 'assigned') AS assigned_count,
  (SELECT count(*) FROM licences WHERE product_id = products.id AND code_id IS NULL AND voided_at IS NULL) AS pending_count
FROM products;
