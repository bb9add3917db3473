-- +goose Up
CREATE TABLE shop_stock (
  school_id uuid NOT NULL REFERENCES schools,
  product_id uuid NOT NULL REFERENCES products,
  -- Empty for a product without variants.
  variant text NOT NULL,
  on_hand integer NOT NULL CHECK (on_hand >= 0),
  updated_at timestamptz NOT NULL,
  PRIMARY KEY (school_id, product_id, variant)
);

-- What each shop lists: every size of its school's uniforms, and discontinued sizes while units remain.
CREATE VIEW shop_items AS
SELECT school_id, product_id, variant, coalesce(on_hand, 0) AS on_hand
FROM (
  SELECT school_id, product_id, coalesce(variant, '') AS variant
  FROM products
  JOIN product_schools ON product_id = products.id
  LEFT JOIN LATERAL unnest(variants) variant ON true
  WHERE area = 'uniform' AND NOT archived
  UNION
  SELECT school_id, product_id, variant FROM shop_stock WHERE on_hand > 0
) listed
LEFT JOIN shop_stock USING (school_id, product_id, variant);

CREATE TABLE barcodes (
  barcode text PRIMARY KEY,
  product_id uuid NOT NULL REFERENCES products ON DELETE CASCADE,
  variant text NOT NULL
);
CREATE INDEX barcodes_product_index ON barcodes (product_id);

CREATE TABLE shop_idempotency_keys (
  school_id uuid NOT NULL REFERENCES schools,
  idempotency_key text NOT NULL,
  request_hash text NOT NULL,
  -- The id of the stock move, counter sale or counter return that the request created.
  result_id uuid NOT NULL,
  PRIMARY KEY (school_id, idempotency_key)
);

CREATE TABLE counter_sales (
  id uuid PRIMARY KEY,
  number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  school_id uuid NOT NULL REFERENCES schools,
  staff_id uuid NOT NULL REFERENCES accounts,
  payment_method text NOT NULL CHECK (payment_method IN ('cash', 'card')),
  total_cents bigint NOT NULL CHECK (total_cents >= 0),
  search_text text NOT NULL,
  created_at timestamptz NOT NULL
);
CREATE INDEX counter_sales_school_index ON counter_sales (school_id, created_at DESC, id DESC);
CREATE INDEX counter_sales_search_index ON counter_sales USING gin (search_text gin_trgm_ops);

CREATE TABLE counter_sale_lines (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sale_id uuid NOT NULL REFERENCES counter_sales,
  position bigint GENERATED ALWAYS AS IDENTITY,
  product_id uuid NOT NULL REFERENCES products,
  name text NOT NULL,
  variant text NOT NULL,
  qty integer NOT NULL CHECK (qty >= 1),
  unit_cents integer NOT NULL CHECK (unit_cents >= 0),
  vat_rate integer NOT NULL,
  -- Units refunded or swapped.
  returned_qty integer NOT NULL DEFAULT 0 CHECK (returned_qty BETWEEN 0 AND qty),
  -- Set on the line that a size swap handed out. It keeps the price paid, and is not part of the total.
  original_line_id uuid REFERENCES counter_sale_lines
);
CREATE INDEX counter_sale_lines_sale_index ON counter_sale_lines (sale_id);

CREATE TABLE counter_returns (
  id uuid PRIMARY KEY,
  school_id uuid NOT NULL REFERENCES schools,
  sale_id uuid NOT NULL REFERENCES counter_sales,
  line_id uuid NOT NULL REFERENCES counter_sale_lines,
  staff_id uuid NOT NULL REFERENCES accounts,
  qty integer NOT NULL CHECK (qty >= 1),
  refund_cents integer NOT NULL CHECK (refund_cents >= 0),
  -- NOT NULL makes the return a size swap.
  new_variant text,
  is_damaged boolean NOT NULL,
  created_at timestamptz NOT NULL,
  CHECK (new_variant IS NULL OR refund_cents = 0)
);
CREATE INDEX counter_returns_sale_index ON counter_returns (sale_id);
CREATE INDEX counter_returns_school_index ON counter_returns (school_id, created_at);

CREATE TABLE stock_moves (
  id uuid PRIMARY KEY,
  -- Assigned under the stock row's lock, so it orders one size's moves exactly.
  position bigint GENERATED ALWAYS AS IDENTITY,
  school_id uuid NOT NULL,
  product_id uuid NOT NULL,
  variant text NOT NULL,
  delta integer NOT NULL CHECK (delta <> 0),
  on_hand_after integer NOT NULL CHECK (on_hand_after >= 0),
  reason text NOT NULL CHECK (reason IN ('sale', 'return', 'adjust', 'delivery')),
  note text NOT NULL,
  staff_id uuid NOT NULL REFERENCES accounts,
  sale_id uuid REFERENCES counter_sales,
  created_at timestamptz NOT NULL,
  FOREIGN KEY (school_id, product_id, variant) REFERENCES shop_stock
);
CREATE INDEX stock_moves_school_index ON stock_moves (school_id, position DESC);
CREATE INDEX stock_moves_product_index ON stock_moves (school_id, product_id, position DESC);
