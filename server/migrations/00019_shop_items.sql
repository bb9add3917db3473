-- +goose Up

DROP VIEW shop_items;

CREATE INDEX shop_listings_uniform_index ON shop_listings (school_id, name, id) WHERE area = 'uniform';

CREATE VIEW uniform_listings AS
SELECT *, CASE WHEN variants = '{}' THEN '{""}' ELSE variants END AS listed_variants
FROM shop_listings WHERE area = 'uniform';

-- Every size of each school's uniforms.
CREATE VIEW current_shop_items AS
SELECT uniforms.school_id, id AS product_id, sizes.variant, coalesce(on_hand, 0) AS on_hand,
  name, image_id, price_cents, variants, search_text || ' ' || normalize_search_text(sizes.variant) AS search_text
FROM uniform_listings uniforms CROSS JOIN unnest(listed_variants) sizes (variant)
LEFT JOIN shop_stock stock ON (stock.school_id, stock.product_id, stock.variant) = (uniforms.school_id, id, sizes.variant);

-- The other sizes of which a shop still has units.
CREATE VIEW discontinued_shop_items AS
SELECT stock.*, name, image_id, price_cents, variants, search_text || ' ' || normalize_search_text(variant) AS search_text
FROM (
  -- DISTINCT and LIMIT fix the order of work: find these few sizes, then look up only their products.
  SELECT DISTINCT school_id, product_id, variant, on_hand FROM shop_stock
  WHERE on_hand > 0 AND NOT EXISTS (
    SELECT FROM uniform_listings
    WHERE (id, school_id) = (product_id, shop_stock.school_id) AND variant = ANY(listed_variants)
  )
) stock, LATERAL (SELECT * FROM products WHERE id = product_id LIMIT 1) products;

-- What each shop lists.
CREATE VIEW shop_items AS SELECT * FROM current_shop_items UNION ALL SELECT * FROM discontinued_shop_items;
