-- +goose Up

-- The OFFSET makes the clash check start from the pupil's few slots, not from every slot at that time.
-- The LIMIT keeps the body a subquery that runs once for each caller's row.
-- +goose StatementBegin
CREATE OR REPLACE FUNCTION get_slot_eligibility(candidate_pupil_id uuid, candidate_slot_id uuid, from_day date, until_day date DEFAULT NULL)
RETURNS TABLE (is_same_school boolean, is_year_group_allowed boolean, is_enrolled boolean, clashing_activity_name text)
LANGUAGE sql STABLE AS $$
  SELECT
    pupils.school_id = activities.school_id AND NOT pupils.archived,
    activities.year_groups = '{}' OR pupils.year_group = ANY(activities.year_groups),
    EXISTS (SELECT FROM enrolments WHERE pupil_id = pupils.id AND activity_id = activities.id AND status = 'active'),
    (
      SELECT min(held.activity_name) COLLATE "default"
      FROM (SELECT * FROM slot_holdings WHERE pupil_id = candidate_pupil_id OFFSET 0) held
      WHERE held.activity_id <> activities.id
        AND held.weekdays && slots.weekdays AND held.start_time < slots.end_time AND slots.start_time < held.end_time
        AND greatest(held.first_day, activities.starts_on, from_day) <= least(held.last_day, activities.ends_on, until_day)
    )
  FROM pupils, activity_slots slots JOIN activities ON activities.id = slots.activity_id
  WHERE pupils.id = candidate_pupil_id AND slots.id = candidate_slot_id
  LIMIT 1
$$;
-- +goose StatementEnd
