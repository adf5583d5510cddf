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
CREATE INDEX notifications_user_unread ON notifications (user_id) WHERE user_id IS NOT NULL AND read_at IS NULL;
CREATE INDEX notifications_workshop_unread ON notifications (workshop_id)
    WHERE workshop_id IS NOT NULL AND read_at IS NULL;
CREATE INDEX notifications_thread ON notifications (subject_id) WHERE subject_type = 'thread';
CREATE INDEX notifications_created ON notifications (created_at);

-- The push outbox: one row for each notification and device.
CREATE TABLE push_deliveries (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    notification_id uuid NOT NULL REFERENCES notifications ON DELETE CASCADE,
    -- No foreign key, so that a concurrent sign-out cannot fail the transaction that notifies.
    session_id uuid NOT NULL,
    queue text NOT NULL CHECK (queue IN ('urgent', 'bulk')),
    status text NOT NULL DEFAULT 'pending' CHECK (status IN ('pending', 'sending', 'sent', 'skipped', 'failed')),
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL
);
CREATE INDEX push_deliveries_due ON push_deliveries (queue, next_attempt_at) WHERE status = 'pending';
CREATE INDEX push_deliveries_notification ON push_deliveries (notification_id);
