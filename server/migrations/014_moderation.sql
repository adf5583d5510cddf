-- +goose Up
CREATE TABLE reports (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    reporter_id uuid NOT NULL REFERENCES users,
    subject_type text NOT NULL CHECK (subject_type IN ('message', 'request', 'review', 'workshop')),
    subject_id uuid NOT NULL,
    reason text NOT NULL CHECK (reason IN ('spam', 'abuse', 'scam', 'other')),
    details text NOT NULL DEFAULT '' CHECK (char_length(details) <= 500),
    created_at timestamptz NOT NULL DEFAULT now(),
    resolved_at timestamptz,
    CONSTRAINT reports_one_per_subject UNIQUE (reporter_id, subject_type, subject_id)
);
CREATE INDEX reports_unresolved ON reports (created_at) WHERE resolved_at IS NULL;

CREATE TABLE blocks (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    motorist_id uuid NOT NULL REFERENCES users,
    workshop_id uuid NOT NULL REFERENCES workshops,
    blocker_role text NOT NULL CHECK (blocker_role IN ('motorist', 'workshop')),
    created_at timestamptz NOT NULL DEFAULT now(),
    CONSTRAINT blocks_one_per_side UNIQUE (motorist_id, workshop_id, blocker_role)
);
CREATE INDEX blocks_workshop ON blocks (workshop_id);

ALTER TABLE users ADD COLUMN suspended_at timestamptz;

-- The operator suspends in SQL, so the database itself ends the sessions and closes the sockets.
-- +goose StatementBegin
CREATE FUNCTION end_suspended_sessions() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    DELETE FROM sessions WHERE user_id = NEW.id;
    PERFORM pg_notify('pitkaki_events', json_build_object('name', 'access:changed', 'rooms', ARRAY['user:' || NEW.id])::text);
    RETURN NULL;
END
$$;
-- +goose StatementEnd
CREATE TRIGGER users_suspended AFTER UPDATE OF suspended_at ON users
    FOR EACH ROW WHEN (NEW.suspended_at IS NOT NULL) EXECUTE FUNCTION end_suspended_sessions();
