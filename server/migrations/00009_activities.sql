-- +goose Up
CREATE TABLE activities (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  school_year integer NOT NULL REFERENCES school_years,
  school_id uuid NOT NULL REFERENCES schools,
  name text COLLATE "es-x-icu" NOT NULL,
  description text NOT NULL,
  category text NOT NULL,
  monthly_cents integer NOT NULL CHECK (monthly_cents >= 0),
  change_deadline_days integer NOT NULL CHECK (change_deadline_days >= 0),
  allow_slot_change boolean NOT NULL,
  allow_cancel boolean NOT NULL,
  starts_on date NOT NULL,
  ends_on date NOT NULL,
  -- Empty means every year group.
  year_groups text[] NOT NULL,
  enrolment_opens_at timestamptz,
  archived boolean NOT NULL DEFAULT false,
  -- The previous school year's activity that a rollover copied.
  copied_from_id uuid UNIQUE REFERENCES activities,
  search_text text GENERATED ALWAYS AS (normalize_search_text(name)) STORED,
  CHECK (starts_on <= ends_on)
);
CREATE INDEX activities_school_index ON activities (school_id, name, id);
CREATE INDEX activities_name_index ON activities (name, id);

CREATE TABLE activity_slots (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  activity_id uuid NOT NULL REFERENCES activities,
  -- Ascending, with Monday as 1.
  weekdays integer[] NOT NULL CHECK (cardinality(weekdays) > 0 AND weekdays <@ '{1,2,3,4,5,6,7}'),
  -- Wall-clock times, which a daylight saving change does not move.
  start_time time NOT NULL,
  end_time time NOT NULL,
  capacity integer NOT NULL CHECK (capacity >= 0),
  -- A removed slot stays for the statements of past months.
  removed boolean NOT NULL DEFAULT false,
  CHECK (start_time < end_time),
  UNIQUE (activity_id, id)
);

CREATE TABLE enrolments (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  pupil_id uuid NOT NULL REFERENCES pupils,
  activity_id uuid NOT NULL,
  slot_id uuid NOT NULL,
  status text NOT NULL DEFAULT 'active' CHECK (status IN ('active', 'cancelled')),
  monthly_cents integer NOT NULL CHECK (monthly_cents >= 0),
  joined_on date NOT NULL,
  -- The first day without the enrolment.
  left_on date,
  -- The scheduled change: a move to scheduled_slot_id or, while that is NULL, a cancellation.
  scheduled_on date,
  scheduled_slot_id uuid,
  created_at timestamptz NOT NULL,
  changed_at timestamptz,
  FOREIGN KEY (activity_id, slot_id) REFERENCES activity_slots (activity_id, id),
  FOREIGN KEY (activity_id, scheduled_slot_id) REFERENCES activity_slots (activity_id, id),
  CHECK ((status = 'cancelled') = (left_on IS NOT NULL)),
  CHECK (scheduled_slot_id IS NULL OR scheduled_on IS NOT NULL),
  CHECK (scheduled_on IS NULL OR status = 'active')
);
CREATE UNIQUE INDEX enrolments_active_key ON enrolments (pupil_id, activity_id) WHERE status = 'active';
CREATE INDEX enrolments_activity_index ON enrolments (activity_id);
CREATE INDEX enrolments_slot_index ON enrolments (slot_id) WHERE status = 'active';
CREATE INDEX enrolments_scheduled_slot_index ON enrolments (scheduled_slot_id) WHERE scheduled_slot_id IS NOT NULL;
CREATE INDEX enrolments_scheduled_index ON enrolments (scheduled_on) WHERE scheduled_on IS NOT NULL;

CREATE TABLE enrolment_past_slots (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  enrolment_id uuid NOT NULL REFERENCES enrolments,
  slot_id uuid NOT NULL REFERENCES activity_slots,
  replaced_on date NOT NULL
);
CREATE INDEX enrolment_past_slots_enrolment_index ON enrolment_past_slots (enrolment_id);

CREATE TABLE waiting_list_entries (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sequence_number bigint GENERATED ALWAYS AS IDENTITY,
  pupil_id uuid NOT NULL REFERENCES pupils,
  slot_id uuid NOT NULL REFERENCES activity_slots,
  -- NOT NULL makes the entry an offer, which counts against the slot's capacity.
  offer_expires_at timestamptz,
  created_at timestamptz NOT NULL,
  CONSTRAINT waiting_list_entries_pupil_key UNIQUE (pupil_id, slot_id)
);
CREATE INDEX waiting_list_entries_slot_index ON waiting_list_entries (slot_id, sequence_number);

-- Activities that parents may see, whichever school year is current.
CREATE VIEW published_activities AS
SELECT * FROM activities
WHERE NOT archived AND school_year NOT IN (SELECT start_year FROM school_years WHERE status = 'draft');

-- Each slot in the shape of the API's SlotSchedule.
CREATE VIEW slot_schedules AS
SELECT id, to_jsonb(weekdays) AS weekdays, to_char(start_time, 'HH24:MI') AS start, to_char(end_time, 'HH24:MI') AS "end"
FROM activity_slots;

CREATE VIEW slot_occupancy AS
SELECT slots.id, slots.activity_id, slots.capacity, enrolled_count, reserved_count, offered_count, waiting_count,
  slots.capacity - enrolled_count - reserved_count - offered_count AS remaining_capacity
FROM activity_slots slots,
LATERAL (SELECT count(*) AS enrolled_count FROM enrolments WHERE slot_id = slots.id AND status = 'active') enrolled,
LATERAL (SELECT count(*) AS reserved_count FROM enrolments WHERE scheduled_slot_id = slots.id) reserved,
LATERAL (
  SELECT count(offer_expires_at) AS offered_count, count(*) - count(offer_expires_at) AS waiting_count
  FROM waiting_list_entries WHERE slot_id = slots.id
) entries
WHERE NOT slots.removed;

-- The slots that pupils hold, with the first and last day of each. A scheduled move gives two rows.
CREATE VIEW slot_holdings AS
SELECT enrolments.pupil_id, enrolments.activity_id, activities.name AS activity_name,
  slots.id AS slot_id, slots.weekdays, slots.start_time, slots.end_time,
  greatest(activities.starts_on, held.first_day) AS first_day, least(activities.ends_on, held.last_day) AS last_day
FROM enrolments
JOIN activities ON activities.id = enrolments.activity_id
CROSS JOIN LATERAL (VALUES
  (enrolments.slot_id, NULL, enrolments.scheduled_on - 1),
  (enrolments.scheduled_slot_id, enrolments.scheduled_on, NULL)
) held (slot_id, first_day, last_day)
JOIN activity_slots slots ON slots.id = held.slot_id
WHERE enrolments.status = 'active';

-- Whether a pupil could hold a slot between two days, capacity aside. A NULL until_day is the activity's end.
-- A clash is a shared weekday with intersecting times and dates; back-to-back slots do not clash.
-- +goose StatementBegin
CREATE FUNCTION get_slot_eligibility(candidate_pupil_id uuid, candidate_slot_id uuid, from_day date, until_day date DEFAULT NULL)
RETURNS TABLE (is_same_school boolean, is_year_group_allowed boolean, is_enrolled boolean, clashing_activity_name text)
LANGUAGE sql STABLE AS $$
  SELECT
    pupils.school_id = activities.school_id AND NOT pupils.archived,
    activities.year_groups = '{}' OR pupils.year_group = ANY(activities.year_groups),
    EXISTS (SELECT FROM enrolments WHERE pupil_id = pupils.id AND activity_id = activities.id AND status = 'active'),
    (
      SELECT min(held.activity_name) COLLATE "default" FROM slot_holdings held
      WHERE held.pupil_id = pupils.id AND held.activity_id <> activities.id
        AND held.weekdays && slots.weekdays AND held.start_time < slots.end_time AND slots.start_time < held.end_time
        AND greatest(held.first_day, activities.starts_on, from_day) <= least(held.last_day, activities.ends_on, until_day)
    )
  FROM pupils, activity_slots slots JOIN activities ON activities.id = slots.activity_id
  WHERE pupils.id = candidate_pupil_id AND slots.id = candidate_slot_id
$$;
-- +goose StatementEnd

-- Each entry with its position among the pupils who have no offer yet; an offer's position is 0.
CREATE VIEW ranked_waiting_list_entries AS
SELECT entries.*, CASE WHEN entries.offer_expires_at IS NOT NULL THEN 0 ELSE (
  SELECT count(*) FROM waiting_list_entries ahead
  WHERE ahead.slot_id = entries.slot_id AND ahead.offer_expires_at IS NULL
    AND ahead.sequence_number <= entries.sequence_number
) END AS position
FROM waiting_list_entries entries;
