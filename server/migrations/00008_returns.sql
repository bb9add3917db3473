-- +goose Up
ALTER TABLE order_lines
  -- Units that are in an open return, or were refunded or replaced, through this very line.
  ADD COLUMN claimed_qty integer NOT NULL DEFAULT 0,
  ADD COLUMN is_delivery_assumed boolean NOT NULL DEFAULT false,
  ADD CHECK (claimed_qty BETWEEN 0 AND qty);
CREATE INDEX order_lines_shipped_index ON order_lines (shipped_at) WHERE line_status = 'shipped';

ALTER TABLE order_events ADD COLUMN line_ids uuid[] NOT NULL DEFAULT '{}';

-- Who did what to an order after its payment. Without an account or a supplier, the server acted.
CREATE TABLE order_actions (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  order_id uuid NOT NULL REFERENCES orders,
  kind text NOT NULL,
  line_ids uuid[] NOT NULL,
  account_id uuid REFERENCES accounts,
  supplier_id uuid REFERENCES suppliers,
  created_at timestamptz NOT NULL,
  CHECK (account_id IS NULL OR supplier_id IS NULL)
);
CREATE INDEX order_actions_order_index ON order_actions (order_id);

CREATE SEQUENCE return_numbers START 1001;

CREATE TABLE return_requests (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  number text NOT NULL UNIQUE DEFAULT 'R-' || nextval('return_numbers'),
  order_line_id uuid NOT NULL REFERENCES order_lines,
  -- The pupil's school when the request was made.
  school_id uuid NOT NULL REFERENCES schools,
  qty integer NOT NULL CHECK (qty >= 1),
  reason text NOT NULL,
  kind text NOT NULL CHECK (kind IN ('return', 'exchange')),
  new_variant text,
  method text NOT NULL CHECK (method IN ('shop', 'parcel', 'pickup')),
  pickup_address jsonb,
  handler text NOT NULL CHECK (handler IN ('shop', 'supplier', 'admin')),
  -- A request stays 'received' only while an administrator has to decide about a viewed licence code.
  status text NOT NULL
    CHECK (status IN ('requested', 'approved', 'received', 'refunded', 'exchanged', 'rejected', 'withdrawn')),
  -- The instructions of an approval, or the reason for a rejection.
  reply text,
  disposition text CHECK (disposition IN ('restock', 'forward')),
  refund_id uuid UNIQUE REFERENCES refunds,
  replacement_line_id uuid UNIQUE REFERENCES order_lines,
  -- When the supplier's silence raises an alert; NULL once it has, or if no supplier is awaited.
  overdue_at timestamptz,
  created_at timestamptz NOT NULL,
  approved_at timestamptz,
  received_at timestamptz,
  closed_at timestamptz,
  CHECK ((method = 'pickup') = (pickup_address IS NOT NULL)),
  CHECK ((method = 'shop') = (handler = 'shop')),
  CHECK ((kind = 'exchange') = (new_variant IS NOT NULL))
);
CREATE INDEX return_requests_line_index ON return_requests (order_line_id);
CREATE INDEX return_requests_school_index ON return_requests (school_id, created_at DESC, id DESC);
CREATE INDEX return_requests_overdue_index ON return_requests (overdue_at) WHERE overdue_at IS NOT NULL;

CREATE TABLE order_problems (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  order_line_id uuid NOT NULL REFERENCES order_lines,
  kind text NOT NULL CHECK (kind IN ('cancel', 'not_arrived', 'faulty')),
  qty integer NOT NULL CHECK (qty >= 1),
  description text NOT NULL,
  status text NOT NULL CHECK (status IN ('open', 'refunded', 'resent', 'declined', 'withdrawn')),
  reply text,
  created_at timestamptz NOT NULL,
  closed_at timestamptz,
  CHECK ((status = 'open') = (closed_at IS NULL))
);
CREATE INDEX order_problems_line_index ON order_problems (order_line_id);
CREATE UNIQUE INDEX order_problems_open_key ON order_problems (order_line_id) WHERE status = 'open';

-- Set while the unit is in an open return, which hides its code.
ALTER TABLE licences ADD COLUMN return_request_id uuid REFERENCES return_requests;
CREATE INDEX licences_return_index ON licences (return_request_id) WHERE return_request_id IS NOT NULL;

ALTER TABLE supplier_notices
  ADD COLUMN kind text NOT NULL DEFAULT 'shipment' CHECK (kind IN
    ('shipment', 'cancellation', 'return_approval', 'return_receipt', 'return_forwarded', 'return_closed')),
  ADD COLUMN return_request_id uuid REFERENCES return_requests,
  -- When a shipment's open lines raise an alert; NULL once they have, or if none is left.
  ADD COLUMN overdue_at timestamptz,
  ADD CHECK ((kind LIKE 'return%') = (return_request_id IS NOT NULL));
CREATE INDEX supplier_notices_overdue_index ON supplier_notices (overdue_at) WHERE overdue_at IS NOT NULL;
