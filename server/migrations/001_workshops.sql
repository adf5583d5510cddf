-- +goose Up
CREATE TABLE workshops (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    name text NOT NULL CHECK (char_length(name) BETWEEN 1 AND 60),
    address text NOT NULL CHECK (char_length(address) BETWEEN 1 AND 200),
    lat double precision NOT NULL CHECK (lat BETWEEN 1.15 AND 1.48),
    lng double precision NOT NULL CHECK (lng BETWEEN 103.59 AND 104.10),
    services text[] NOT NULL,
    areas text[] NOT NULL,
    phone text,
    opening_hours jsonb NOT NULL DEFAULT '[]',
    rating_avg numeric(2, 1) CHECK (rating_avg BETWEEN 1 AND 5),
    rating_count integer NOT NULL DEFAULT 0 CHECK (rating_count >= 0),
    approved boolean NOT NULL DEFAULT false,
    -- Set while the staff have been told of the current approval.
    approval_notified_at timestamptz,
    new_requests_notified_at timestamptz,
    -- Set, with approved cleared, when the last user leaves.
    unlisted_at timestamptz,
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT workshops_unlisted_is_unapproved CHECK (unlisted_at IS NULL OR NOT approved)
);
CREATE INDEX workshops_by_rating ON workshops (coalesce(rating_avg, 0) DESC, rating_count DESC, id DESC) WHERE approved;
CREATE INDEX workshops_by_position ON workshops USING gist (point(lng, lat)) WHERE approved;
CREATE EXTENSION IF NOT EXISTS pg_trgm;
CREATE INDEX workshops_by_name ON workshops USING gin (lower(name) gin_trgm_ops) WITH (fastupdate = off) WHERE approved;

CREATE TABLE invitations (
    code_hash text PRIMARY KEY,
    workshop_id uuid NOT NULL REFERENCES workshops,
    expires_at timestamptz NOT NULL
);
CREATE INDEX invitations_workshop ON invitations (workshop_id);
