-- +goose Up
-- A row has a state until the provider's callback, then a code. Both are stored as SHA-256 hashes.
CREATE TABLE identity_imports (
    session_id uuid PRIMARY KEY REFERENCES sessions ON DELETE CASCADE,
    return_url text NOT NULL,
    state_hash text UNIQUE,
    provider_secret text,
    code_hash text,
    -- Null again once the motorist has confirmed.
    details jsonb,
    expires_at timestamptz NOT NULL,
    CONSTRAINT identity_imports_have_state_or_code CHECK (num_nonnulls(state_hash, code_hash) = 1)
);
