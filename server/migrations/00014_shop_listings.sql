-- +goose Up
-- A copy of each product for each of its schools, so that a shop page reads one school's rows from one index.
-- Only the two triggers below write it.
CREATE TABLE shop_listings (
  id uuid NOT NULL,
  school_id uuid NOT NULL,
  area text NOT NULL,
  name text COLLATE "es-x-icu" NOT NULL,
  price_cents integer NOT NULL,
  image_id uuid,
  has_licence boolean NOT NULL,
  min_qty integer,
  variants text[] NOT NULL,
  year_groups text[] NOT NULL,
  search_text text NOT NULL,
  PRIMARY KEY (id, school_id),
  FOREIGN KEY (id, school_id) REFERENCES product_schools (product_id, school_id) ON DELETE CASCADE
);
-- Both are in the shop's sort order, so that a page stops at its last row.
CREATE INDEX shop_listings_area_index ON shop_listings (school_id, area, (min_qty IS NULL), name, id);
CREATE INDEX shop_listings_school_index ON shop_listings (school_id, (min_qty IS NULL), name, id);
CREATE INDEX shop_listings_search_index ON shop_listings USING gin (search_text gin_trgm_ops);
DROP INDEX products_shop_index;

CREATE VIEW shop_listing_sources AS
SELECT id, school_id, area, name, price_cents, image_id, has_licence, min_qty, variants, year_groups, search_text
FROM products JOIN product_schools ON product_id = id WHERE NOT archived;

INSERT INTO shop_listings SELECT * FROM shop_listing_sources;

-- +goose StatementBegin
CREATE FUNCTION insert_shop_listing() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  -- The lock waits for an edit of the product, which would not see this school yet.
  PERFORM FROM products WHERE id = NEW.product_id FOR NO KEY UPDATE;
  INSERT INTO shop_listings SELECT * FROM shop_listing_sources WHERE id = NEW.product_id AND school_id = NEW.school_id
  ON CONFLICT DO NOTHING;
  RETURN NULL;
END $$;

CREATE FUNCTION replace_shop_listings() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  DELETE FROM shop_listings WHERE id = NEW.id;
  INSERT INTO shop_listings SELECT * FROM shop_listing_sources WHERE id = NEW.id;
  RETURN NULL;
END $$;
-- +goose StatementEnd

CREATE TRIGGER insert_shop_listing AFTER INSERT ON product_schools FOR EACH ROW EXECUTE FUNCTION insert_shop_listing();
CREATE TRIGGER replace_shop_listings AFTER UPDATE ON products FOR EACH ROW EXECUTE FUNCTION replace_shop_listings();

CREATE INDEX product_schools_school_index ON product_schools (school_id, product_id);
