-- +goose Up
CREATE TABLE users (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    role text CHECK (role IN ('motorist', 'workshop')),
    display_name text NOT NULL DEFAULT '' CHECK (char_length(display_name) <= 60),
    email text CONSTRAINT users_email_unique UNIQUE CHECK (email = lower(email)),
    phone text CONSTRAINT users_phone_unique UNIQUE CHECK (phone ~ '^\+65[89][0-9]{7}$'),
    workshop_id uuid REFERENCES workshops,
    is_workshop_owner boolean NOT NULL DEFAULT false,
    workshop_joined_at timestamptz,
    notify_new_requests boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL DEFAULT now(),
    deleted_at timestamptz,
    CONSTRAINT users_have_contact CHECK (deleted_at IS NOT NULL OR email IS NOT NULL OR phone IS NOT NULL),
    CONSTRAINT users_staff_have_workshop_role CHECK (workshop_id IS NULL OR role = 'workshop')
);
CREATE INDEX users_workshop ON users (workshop_id) WHERE workshop_id IS NOT NULL;
CREATE UNIQUE INDEX users_one_owner ON users (workshop_id) WHERE is_workshop_owner;

CREATE TABLE sessions (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    user_id uuid NOT NULL REFERENCES users,
    push_token text,
    push_platform text CHECK (push_platform IN ('ios', 'android')),
    created_at timestamptz NOT NULL DEFAULT now(),
    last_used_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX sessions_user ON sessions (user_id);
CREATE INDEX sessions_last_used ON sessions (last_used_at);
-- A hash index, because a token can exceed the size limit of a B-tree entry.
ALTER TABLE sessions ADD CONSTRAINT sessions_push_token_unique EXCLUDE USING hash (push_token WITH =);

-- Contacts, addresses and codes are stored as HMACs.
CREATE TABLE sign_in_codes (
    contact_hash text PRIMARY KEY,
    code_hash text NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE TABLE code_requests (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    contact_hash text NOT NULL,
    address_hash text NOT NULL,
    is_sms boolean NOT NULL,
    requested_at timestamptz NOT NULL
);
CREATE INDEX code_requests_contact ON code_requests (contact_hash, requested_at);
CREATE INDEX code_requests_address ON code_requests (address_hash, requested_at);
CREATE INDEX code_requests_sms ON code_requests (requested_at) WHERE is_sms;

CREATE TABLE driver_profiles (
    user_id uuid PRIMARY KEY REFERENCES users,
    licence_class text,
    licence_validity text,
    imported_at timestamptz
);
