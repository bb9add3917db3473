-- +goose Up
CREATE TABLE suppliers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  name text COLLATE "es-x-icu" NOT NULL,
  notice_email text NOT NULL,
  handles_returns boolean NOT NULL,
  return_address text,
  language text NOT NULL CHECK (language IN ('en', 'es'))
);

CREATE TABLE product_images (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  small_jpeg bytea NOT NULL,
  large_jpeg bytea NOT NULL
);

CREATE TABLE products (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  area text NOT NULL CHECK (area IN ('book', 'supply', 'uniform')),
  name text COLLATE "es-x-icu" NOT NULL,
  description text NOT NULL,
  sku text UNIQUE,
  price_cents integer NOT NULL CHECK (price_cents >= 0),
  vat_rate integer NOT NULL CHECK (vat_rate BETWEEN 0 AND 100),
  supplier_id uuid NOT NULL REFERENCES suppliers,
  -- Empty means every year group.
  year_groups text[] NOT NULL,
  variants text[] NOT NULL,
  has_licence boolean NOT NULL,
  classroom_url text,
  -- NOT NULL makes the product a pack.
  min_qty integer CHECK (min_qty >= 1),
  image_id uuid REFERENCES product_images,
  archived boolean NOT NULL,
  search_text text GENERATED ALWAYS AS (normalize_search_text(name || ' ' || coalesce(sku, ''))) STORED,
  CHECK (NOT has_licence OR (area = 'book' AND classroom_url IS NOT NULL))
);
CREATE INDEX products_area_index ON products (area, name, id);
CREATE INDEX products_search_index ON products USING gin (search_text gin_trgm_ops);

CREATE TABLE product_schools (
  product_id uuid NOT NULL REFERENCES products,
  school_id uuid NOT NULL REFERENCES schools,
  PRIMARY KEY (product_id, school_id)
);

CREATE TABLE book_list_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_year integer NOT NULL REFERENCES school_years,
  school_id uuid NOT NULL REFERENCES schools,
  year_group text NOT NULL REFERENCES year_groups ON UPDATE CASCADE,
  product_id uuid NOT NULL REFERENCES products,
  required boolean NOT NULL,
  CONSTRAINT book_list_entries_product_key UNIQUE (school_id, year_group, school_year, product_id)
);

CREATE TABLE owned_marks (
  pupil_id uuid NOT NULL REFERENCES pupils,
  school_year integer NOT NULL REFERENCES school_years,
  product_id uuid NOT NULL REFERENCES products,
  created_at timestamptz NOT NULL,
  PRIMARY KEY (pupil_id, school_year, product_id)
);
