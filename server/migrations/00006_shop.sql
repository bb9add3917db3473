-- +goose Up
-- Both are in the shop's sort order, so that a page stops at its last row.
CREATE INDEX products_shop_area_index ON products (area, (min_qty IS NULL), name, id) WHERE NOT archived;
CREATE INDEX products_shop_index ON products ((min_qty IS NULL), name, id) WHERE NOT archived;
