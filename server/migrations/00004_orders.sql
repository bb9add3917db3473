-- +goose Up
CREATE TABLE payments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  parent_id uuid NOT NULL REFERENCES accounts,
  idempotency_key text NOT NULL,
  cart_hash text NOT NULL,
  payment_ref text NOT NULL UNIQUE,
  amount_cents integer NOT NULL CHECK (amount_cents >= 0),
  status text NOT NULL CHECK (status IN ('pending', 'approved', 'declined', 'cancelled', 'expired')),
  decline_code text NOT NULL DEFAULT '',
  authorization_url text NOT NULL DEFAULT '',
  -- While set, the reconciliation job keeps querying the gateway about a cancelled or expired payment.
  reconcile_until timestamptz,
  -- Set when the gateway approves a payment that was already declined, cancelled or expired.
  late_approved_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (parent_id, idempotency_key)
);
CREATE UNIQUE INDEX payments_pending_key ON payments (parent_id) WHERE status = 'pending';
CREATE INDEX payments_reconcile_index ON payments (reconcile_until) WHERE reconcile_until IS NOT NULL;

-- Declared from least to most advanced, so min() over an order's lines gives the order's status.
CREATE TYPE order_status AS ENUM
  ('pending_payment', 'paid', 'sent_to_supplier', 'shipped', 'delivered', 'cancelled');

CREATE SEQUENCE order_numbers;

CREATE TABLE orders (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  parent_id uuid NOT NULL REFERENCES accounts,
  number text NOT NULL UNIQUE,
  status order_status NOT NULL,
  total_cents integer NOT NULL CHECK (total_cents >= 0),
  payment_ref text NOT NULL UNIQUE REFERENCES payments (payment_ref),
  address_snapshot jsonb NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX orders_parent_index ON orders (parent_id, created_at DESC, id DESC);

CREATE TABLE order_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_id uuid NOT NULL REFERENCES orders ON DELETE CASCADE,
  position integer NOT NULL,
  school_year integer NOT NULL REFERENCES school_years,
  product_id uuid NOT NULL REFERENCES products,
  pupil_id uuid NOT NULL REFERENCES pupils,
  supplier_id uuid NOT NULL REFERENCES suppliers,
  name text NOT NULL,
  -- Empty for a product without variants.
  variant text NOT NULL,
  qty integer NOT NULL CHECK (qty >= 1),
  unit_cents integer NOT NULL CHECK (unit_cents >= 0),
  vat_rate integer NOT NULL,
  line_status order_status NOT NULL,
  tracking text,
  shipped_at timestamptz,
  delivered_at timestamptz,
  refunded_qty integer NOT NULL DEFAULT 0 CHECK (refunded_qty BETWEEN 0 AND qty),
  -- Set on a zero-price replacement line.
  original_line_id uuid REFERENCES order_lines
);
CREATE INDEX order_lines_order_index ON order_lines (order_id);
CREATE INDEX order_lines_pupil_index ON order_lines (pupil_id, product_id);
CREATE INDEX order_lines_original_index ON order_lines (original_line_id) WHERE original_line_id IS NOT NULL;

-- The lines through which a pupil still has, or will get, a product.
CREATE VIEW active_order_lines AS
SELECT id, order_id, school_year, pupil_id, product_id, line_status FROM order_lines
WHERE line_status <> 'cancelled' AND refunded_qty < qty AND original_line_id IS NULL;

-- Each current pupil's book list for the current school year, with the status of each book.
CREATE VIEW pupil_books AS
SELECT pupils.id AS pupil_id, entries.product_id, entries.required,
  CASE
    WHEN EXISTS (
      SELECT FROM active_order_lines lines
      WHERE lines.pupil_id = pupils.id AND lines.product_id = entries.product_id
        AND lines.school_year = entries.school_year AND lines.line_status <> 'pending_payment'
    ) THEN 'ordered'
    WHEN EXISTS (
      SELECT FROM owned_marks marks
      WHERE marks.pupil_id = pupils.id AND marks.product_id = entries.product_id
        AND marks.school_year = entries.school_year
    ) THEN 'owned'
    ELSE 'pending'
  END AS status
FROM pupils
JOIN book_list_entries entries
  ON entries.school_id = pupils.school_id AND entries.year_group = pupils.year_group
  AND entries.school_year = (SELECT start_year FROM current_school_year)
JOIN products ON products.id = entries.product_id
WHERE NOT pupils.archived AND NOT products.archived;

CREATE TABLE order_events (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  supplier_id uuid NOT NULL REFERENCES suppliers,
  status order_status NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX order_events_order_index ON order_events (order_id);

CREATE TABLE licence_codes (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  product_id uuid NOT NULL REFERENCES products,
  code text NOT NULL,
  status text NOT NULL DEFAULT 'free' CHECK (status IN ('free', 'assigned', 'voided')),
  assigned_at timestamptz,
  created_at timestamptz NOT NULL,
  UNIQUE (product_id, code)
);
CREATE INDEX licence_codes_free_index ON licence_codes (product_id, id) WHERE status = 'free';

-- One row for each paid unit of a book with a licence. It is pending while code_id is NULL.
CREATE TABLE licences (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_line_id uuid NOT NULL REFERENCES order_lines,
  product_id uuid NOT NULL REFERENCES products,
  pupil_id uuid NOT NULL REFERENCES pupils,
  code_id bigint UNIQUE REFERENCES licence_codes,
  viewed_at timestamptz,
  voided_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX licences_pupil_index ON licences (pupil_id);
CREATE INDEX licences_order_line_index ON licences (order_line_id);
CREATE INDEX licences_pending_index ON licences (product_id, created_at)
WHERE code_id IS NULL AND voided_at IS NULL;

CREATE TABLE supplier_notices (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number bigint GENERATED ALWAYS AS IDENTITY,
  order_id uuid NOT NULL REFERENCES orders,
  supplier_id uuid NOT NULL REFERENCES suppliers,
  line_ids uuid[] NOT NULL,
  -- NULL while a mail is due.
  sent_at timestamptz,
  created_at timestamptz NOT NULL
);
CREATE INDEX supplier_notices_order_index ON supplier_notices (order_id);

CREATE TABLE supplier_links (
  token_hash text PRIMARY KEY,
  notice_id uuid NOT NULL REFERENCES supplier_notices,
  expires_at timestamptz NOT NULL
);
CREATE INDEX supplier_links_notice_index ON supplier_links (notice_id);
