-- +goose Up

-- The pupil's school at checkout, so that a transfer moves no past sale. Older lines get the current one.
ALTER TABLE order_lines ADD pupil_school_id uuid REFERENCES schools;
UPDATE order_lines SET pupil_school_id = pupils.school_id FROM pupils WHERE pupils.id = order_lines.pupil_id;
ALTER TABLE order_lines ALTER pupil_school_id SET NOT NULL;
