-- +goose Up
CREATE TABLE notifications (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    -- The recipient: one user, or all staff of one workshop.
    user_id uuid REFERENCES users,
    workshop_id uuid REFERENCES workshops,
    -- The motorist whose name or plate the text holds, so that account deletion can find it.
    mentioned_user_id uuid REFERENCES users,
    kind text NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    subject_type text NOT NULL
        CHECK (subject_type IN ('request', 'job', 'thread', 'vehicle', 'open_requests', 'workshop')),
    subject_id uuid,
    created_at timestamptz NOT NULL DEFAULT now(),
    read_at timestamptz,
    CONSTRAINT notifications_have_one_recipient CHECK (num_nonnulls(user_id, workshop_id) = 1)
);
CREATE INDEX notifications_user ON notifications (user_id, created_at DESC, id DESC) WHERE user_id IS NOT NULL;
CREATE INDEX notifications_workshop ON notifications (workshop_id, created_at DESC, id DESC)
    WHERE workshop_id IS NOT NULL;
CREATE INDEX notifications_mentioned_user ON notifications (mentioned_user_id) WHERE mentioned_user_id IS NOT NULL;
