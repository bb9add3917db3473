-- +goose Up
CREATE INDEX alerts_open_index ON alerts (created_at DESC, id DESC) WHERE resolved_at IS NULL;

-- The included columns let the sales report read only the indexes.
CREATE INDEX orders_created_index ON orders (created_at DESC, id DESC) INCLUDE (status, total_cents);
CREATE INDEX counter_sales_created_index ON counter_sales (created_at) INCLUDE (total_cents);
CREATE INDEX counter_returns_created_index ON counter_returns (created_at);

CREATE INDEX orders_status_index ON orders (status, created_at DESC, id DESC);
CREATE INDEX orders_search_index ON orders USING gin (normalize_search_text(number || ' ' || payment_ref) gin_trgm_ops);
CREATE INDEX return_requests_created_index ON return_requests (created_at DESC, id DESC);

-- The rows of active_order_lines that count as ordered, for the book completion report.
CREATE INDEX order_lines_ordered_index ON order_lines (school_year, pupil_id, product_id)
WHERE line_status <> 'cancelled' AND refunded_qty < qty AND original_line_id IS NULL
  AND line_status <> 'pending_payment';
