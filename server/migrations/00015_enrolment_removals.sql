-- +goose Up
-- A parent cannot withdraw a cancellation that an administrator scheduled.
ALTER TABLE enrolments ADD COLUMN is_removed_by_admin boolean NOT NULL DEFAULT false;
