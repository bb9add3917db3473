-- +goose Up
-- The links that an administrator removed. An import never restores one of them.
CREATE TABLE removed_parent_links (
  pupil_id uuid NOT NULL REFERENCES pupils,
  parent_id uuid NOT NULL REFERENCES accounts,
  PRIMARY KEY (pupil_id, parent_id)
);
CREATE INDEX removed_parent_links_parent_index ON removed_parent_links (parent_id);

ALTER TABLE accounts
  ADD COLUMN anonymised_at timestamptz,
  ADD COLUMN account_status text NOT NULL GENERATED ALWAYS AS (
    CASE
      WHEN anonymised_at IS NOT NULL THEN 'anonymised'
      WHEN deactivated_at IS NOT NULL THEN 'deactivated'
      WHEN password_hash IS NOT NULL THEN 'active'
      WHEN invited_at IS NOT NULL THEN 'invited'
      ELSE 'not_invited'
    END
  ) STORED,
  ADD CHECK (anonymised_at IS NULL OR deactivated_at IS NOT NULL);

ALTER TABLE pupils
  ADD COLUMN anonymised_at timestamptz,
  ADD CHECK (anonymised_at IS NULL OR archived);

CREATE UNIQUE INDEX year_groups_name_key ON year_groups (normalize_search_text(name));
CREATE INDEX products_name_index ON products (name, id);
CREATE INDEX products_supplier_index ON products (supplier_id);
CREATE INDEX book_list_entries_product_index ON book_list_entries (product_id);
CREATE INDEX licence_codes_status_index ON licence_codes (product_id, status);
