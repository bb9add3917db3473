-- +goose Up
-- The pupils who will not simply move up. Starting the draft year applies and deletes these rows.
CREATE TABLE rollover_decisions (
  pupil_id uuid PRIMARY KEY REFERENCES pupils ON DELETE CASCADE,
  outcome text NOT NULL CHECK (outcome IN ('repeat', 'leave'))
);

-- The year group after which a school's pupils leave. Without a row it is the last of all year groups.
CREATE TABLE school_final_year_groups (
  school_id uuid PRIMARY KEY REFERENCES schools ON DELETE CASCADE,
  year_group text NOT NULL REFERENCES year_groups ON UPDATE CASCADE ON DELETE CASCADE
);

-- What starting the next school year would do to each pupil. next_year_group is NULL for one who goes.
CREATE VIEW rollover_pupils AS
SELECT pupils.id, pupils.full_name, pupils.search_text, pupils.school_id, pupils.year_group,
  decisions.outcome AS decision, defaults.next_year_group AS default_next_year_group,
  coalesce(decisions.outcome, CASE WHEN defaults.next_year_group IS NULL THEN 'finish' ELSE 'promote' END) AS outcome,
  CASE decisions.outcome
    WHEN 'repeat' THEN pupils.year_group WHEN 'leave' THEN NULL ELSE defaults.next_year_group
  END AS next_year_group
FROM pupils
JOIN (SELECT name, lead(name) OVER (ORDER BY position) AS next_name FROM year_groups) steps
  ON steps.name = pupils.year_group
LEFT JOIN school_final_year_groups finals
  ON finals.school_id = pupils.school_id AND finals.year_group = pupils.year_group
LEFT JOIN rollover_decisions decisions ON decisions.pupil_id = pupils.id,
LATERAL (SELECT CASE WHEN finals.school_id IS NULL THEN steps.next_name END AS next_year_group) defaults
WHERE NOT pupils.archived;
