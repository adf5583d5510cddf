-- +goose Up
CREATE TABLE service_records (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    vehicle_id uuid NOT NULL REFERENCES vehicles ON DELETE CASCADE,
    -- Null for an entry that the owner added.
    job_id uuid REFERENCES jobs UNIQUE,
    workshop_id uuid REFERENCES workshops,
    date date NOT NULL,
    workshop_name text NOT NULL DEFAULT '',
    work_done text NOT NULL,
    price_cents integer CHECK (price_cents >= 0),
    mileage_km integer CHECK (mileage_km >= 0),
    warranty_until date,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX service_records_vehicle ON service_records (vehicle_id, date DESC, id DESC);
