-- +goose Up
CREATE TABLE requests (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    motorist_id uuid NOT NULL REFERENCES users,
    vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
    -- A snapshot, which outlives the vehicle.
    vehicle_plate text,
    vehicle_make text,
    vehicle_model text,
    vehicle_year integer,
    vehicle_mileage_km integer,
    category text NOT NULL,
    description text NOT NULL CHECK (char_length(description) <= 1000),
    photo_urls text[] NOT NULL DEFAULT '{}' CHECK (cardinality(photo_urls) <= 5),
    area text NOT NULL,
    lat double precision,
    lng double precision,
    status text NOT NULL DEFAULT 'open' CHECK (status IN ('open', 'accepted', 'cancelled', 'expired')),
    created_at timestamptz NOT NULL DEFAULT now(),
    expires_at timestamptz NOT NULL,
    CONSTRAINT requests_position_complete CHECK ((lat IS NULL) = (lng IS NULL))
);
CREATE INDEX requests_motorist ON requests (motorist_id, created_at DESC, id DESC);
CREATE INDEX requests_vehicle ON requests (vehicle_id);
CREATE INDEX requests_open ON requests (created_at DESC, id DESC) WHERE status = 'open';
CREATE INDEX requests_open_expiry ON requests (expires_at) WHERE status = 'open';

CREATE TABLE quotes (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    request_id uuid NOT NULL REFERENCES requests,
    workshop_id uuid NOT NULL REFERENCES workshops,
    price_cents integer NOT NULL CHECK (price_cents BETWEEN 100 AND 10000000),
    est_hours integer NOT NULL CHECK (est_hours BETWEEN 1 AND 720),
    note text NOT NULL DEFAULT '' CHECK (char_length(note) <= 500),
    valid_until date NOT NULL,
    parts_cents integer CHECK (parts_cents >= 0),
    labour_cents integer CHECK (labour_cents >= 0),
    fees_cents integer CHECK (fees_cents >= 0),
    parts_grade text CHECK (parts_grade IN ('genuine', 'oem', 'aftermarket', 'used')),
    warranty_months integer CHECK (warranty_months BETWEEN 1 AND 120),
    earliest_drop_off_date date,
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'accepted', 'declined', 'withdrawn')),
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT quotes_breakdown_complete CHECK (num_nulls(parts_cents, labour_cents, fees_cents) IN (0, 3)),
    CONSTRAINT quotes_breakdown_sum CHECK (parts_cents + labour_cents + fees_cents = price_cents)
);
CREATE UNIQUE INDEX quotes_one_pending ON quotes (request_id, workshop_id) WHERE status = 'pending';
CREATE INDEX quotes_request ON quotes (request_id, workshop_id);
CREATE INDEX quotes_workshop ON quotes (workshop_id, created_at DESC, id DESC);
CREATE INDEX quotes_workshop_status ON quotes (workshop_id, status, created_at DESC, id DESC);
-- With jobs_track_record, this gives a workshop's track record without reading either table.
CREATE INDEX quotes_track_record ON quotes (workshop_id) INCLUDE (id, price_cents) WHERE status = 'accepted';

CREATE TABLE jobs (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    request_id uuid NOT NULL REFERENCES requests CONSTRAINT jobs_one_per_request UNIQUE,
    quote_id uuid NOT NULL REFERENCES quotes UNIQUE,
    motorist_id uuid NOT NULL REFERENCES users,
    workshop_id uuid NOT NULL REFERENCES workshops,
    vehicle_id uuid REFERENCES vehicles ON DELETE SET NULL,
    status text NOT NULL DEFAULT 'booked'
        CHECK (status IN ('booked', 'in_progress', 'ready', 'collected', 'cancelled')),
    -- The quote plus approved change orders.
    agreed_total_cents integer NOT NULL,
    agreed_hours integer NOT NULL,
    drop_off_at timestamptz,
    drop_off_reminded_at timestamptz,
    started_at timestamptz,
    revised_ready_at timestamptz,
    delay_reason text,
    ready_at timestamptz,
    collected_at timestamptz,
    final_price_cents integer,
    work_done text,
    mileage_km integer CHECK (mileage_km >= 0),
    cancel_reason text,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT jobs_final_price_within_agreed_total CHECK (final_price_cents BETWEEN 0 AND agreed_total_cents)
);
CREATE INDEX jobs_motorist ON jobs (motorist_id, created_at DESC, id DESC);
CREATE INDEX jobs_workshop ON jobs (workshop_id, created_at DESC, id DESC);
CREATE INDEX jobs_workshop_active ON jobs (workshop_id, created_at DESC, id DESC)
    WHERE status IN ('booked', 'in_progress', 'ready');
CREATE INDEX jobs_track_record ON jobs (workshop_id) INCLUDE (quote_id, final_price_cents, started_at, ready_at, agreed_hours)
    WHERE status = 'collected';
CREATE INDEX jobs_vehicle ON jobs (vehicle_id);
CREATE INDEX jobs_drop_off_unreminded ON jobs (drop_off_at) WHERE status = 'booked' AND drop_off_reminded_at IS NULL;

CREATE TABLE job_moves (
    job_id uuid NOT NULL REFERENCES jobs,
    status text NOT NULL,
    actor_id uuid NOT NULL REFERENCES users,
    actor_role text NOT NULL CHECK (actor_role IN ('motorist', 'workshop')),
    moved_at timestamptz NOT NULL,
    PRIMARY KEY (job_id, status)
);

CREATE TABLE change_orders (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    job_id uuid NOT NULL REFERENCES jobs,
    description text NOT NULL CHECK (char_length(description) <= 500),
    price_cents integer NOT NULL CHECK (price_cents BETWEEN 100 AND 10000000),
    extra_hours integer NOT NULL DEFAULT 0 CHECK (extra_hours BETWEEN 0 AND 720),
    photo_url text,
    status text NOT NULL DEFAULT 'pending'
        CHECK (status IN ('pending', 'approved', 'declined', 'withdrawn', 'lapsed')),
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX change_orders_job ON change_orders (job_id);

CREATE TABLE ratings (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    job_id uuid NOT NULL REFERENCES jobs CONSTRAINT ratings_one_per_job UNIQUE,
    workshop_id uuid NOT NULL REFERENCES workshops,
    stars integer NOT NULL CHECK (stars BETWEEN 1 AND 5),
    comment text CHECK (char_length(comment) <= 500),
    reply text CHECK (char_length(reply) <= 500),
    replied_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX ratings_workshop ON ratings (workshop_id, created_at DESC, id DESC) INCLUDE (stars);
