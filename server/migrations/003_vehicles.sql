-- +goose Up
CREATE TABLE vehicles (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users,
    plate text NOT NULL CHECK (plate ~ '^[A-Z]{1,3}[0-9]{1,4}[A-Z]?$'),
    make text,
    model text,
    year integer CHECK (year BETWEEN 1900 AND 2100),
    mileage_km integer CHECK (mileage_km >= 0),
    road_tax_expiry date,
    insurance_expiry date,
    remind_road_tax boolean NOT NULL DEFAULT true,
    remind_insurance boolean NOT NULL DEFAULT true,
    source text NOT NULL DEFAULT 'manual' CHECK (source IN ('manual', 'national_id')),
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT vehicles_owner_plate_unique UNIQUE (owner_id, plate)
);
CREATE INDEX vehicles_road_tax_due ON vehicles (road_tax_expiry) WHERE remind_road_tax;
CREATE INDEX vehicles_insurance_due ON vehicles (insurance_expiry) WHERE remind_insurance;
