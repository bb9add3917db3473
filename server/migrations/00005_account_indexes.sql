-- +goose Up
CREATE INDEX notifications_unread_index ON notifications (account_id) WHERE read_at IS NULL;

-- These serve the periodic deletion of expired rows.
CREATE INDEX sessions_expiry_index ON sessions (expires_at);
CREATE INDEX password_links_expiry_index ON password_links (expires_at);
CREATE INDEX supplier_links_expiry_index ON supplier_links (expires_at);
CREATE INDEX rate_limit_counters_expiry_index ON rate_limit_counters (expires_at);
