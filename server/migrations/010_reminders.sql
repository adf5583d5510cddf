-- +goose Up
CREATE TABLE reminder_logs (
    vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('road_tax', 'insurance')),
    -- Part of the key, so that reminders start again after a renewal.
    expiry_date date NOT NULL,
    offset_days integer NOT NULL CHECK (offset_days IN (30, 7, 1)),
    sent_at timestamptz NOT NULL,
    PRIMARY KEY (vehicle_id, kind, expiry_date, offset_days)
);
