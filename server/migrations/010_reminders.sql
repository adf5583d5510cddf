-- +goose Up
CREATE TABLE reminder_logs (
    vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    kind text NOT NULL CHECK (kind IN ('road_tax', 'insurance')),
    -- Part of the key, so that reminders start again after a renewal.
    expiry_date date NOT NULL,
    offset_days integer NOT NULL CHECK (offset_days IN (30, 7, 1)),
    sent_at timestamptz NOT NULL,
    PRIMARY KEY (expiry_date, kind, offset_days, vehicle_id)
);
CREATE INDEX reminder_logs_vehicle ON reminder_logs (vehicle_id);
