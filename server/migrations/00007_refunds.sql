-- +goose Up
CREATE TABLE refunds (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  payment_id uuid NOT NULL REFERENCES payments,
  -- NULL, with qty 0, for the refund of a payment that has no order.
  order_line_id uuid REFERENCES order_lines,
  qty integer NOT NULL CHECK (qty >= 0),
  amount_cents integer NOT NULL CHECK (amount_cents >= 0),
  status text NOT NULL CHECK (status IN ('queued', 'submitting', 'unknown', 'refused', 'refunded')),
  -- The gateway's own code for a refusal, which an administrator quotes to the bank.
  refusal_code text NOT NULL DEFAULT '',
  submitted_at timestamptz,
  refunded_at timestamptz,
  created_at timestamptz NOT NULL,
  CHECK ((status = 'refunded') = (refunded_at IS NOT NULL))
);
CREATE INDEX refunds_payment_index ON refunds (payment_id);
CREATE INDEX refunds_order_line_index ON refunds (order_line_id);
CREATE INDEX refunds_refunded_index ON refunds (refunded_at) WHERE refunded_at IS NOT NULL;
CREATE UNIQUE INDEX refunds_in_flight_key ON refunds (payment_id) WHERE status IN ('submitting', 'unknown');

-- The audit log of administrators' decisions about money.
CREATE TABLE payment_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  payment_id uuid NOT NULL REFERENCES payments,
  refund_id uuid REFERENCES refunds,
  account_id uuid NOT NULL REFERENCES accounts,
  kind text NOT NULL CHECK (kind IN ('requery', 'mark_paid', 'mark_not_paid', 'mark_refunded', 'retry_refund')),
  created_at timestamptz NOT NULL
);
CREATE INDEX payment_actions_payment_index ON payment_actions (payment_id);
