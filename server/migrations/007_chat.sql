-- +goose Up
CREATE TABLE threads (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    kind text NOT NULL CHECK (kind IN ('job', 'general')),
    request_id uuid REFERENCES requests,
    motorist_id uuid NOT NULL REFERENCES users,
    workshop_id uuid NOT NULL REFERENCES workshops,
    last_sequence integer NOT NULL DEFAULT 0,
    last_message_at timestamptz NOT NULL DEFAULT now(),
    motorist_read_sequence integer NOT NULL DEFAULT 0,
    workshop_read_sequence integer NOT NULL DEFAULT 0,
    motorist_unread_count integer NOT NULL DEFAULT 0 CHECK (motorist_unread_count >= 0),
    workshop_unread_count integer NOT NULL DEFAULT 0 CHECK (workshop_unread_count >= 0),
    has_motorist_message boolean NOT NULL DEFAULT false,
    -- The side that has not opened this thread, until its first message.
    hidden_from_role text CHECK (hidden_from_role IN ('motorist', 'workshop')),
    CONSTRAINT threads_job_has_request CHECK ((kind = 'job') = (request_id IS NOT NULL))
);
CREATE UNIQUE INDEX threads_one_per_request ON threads (request_id, workshop_id) WHERE request_id IS NOT NULL;
CREATE UNIQUE INDEX threads_one_general ON threads (motorist_id, workshop_id) WHERE kind = 'general';
CREATE INDEX threads_motorist ON threads (motorist_id, kind, last_message_at DESC, id DESC);
CREATE INDEX threads_workshop ON threads (workshop_id, kind, last_message_at DESC, id DESC);
CREATE INDEX threads_workshop_any_kind ON threads (workshop_id, last_message_at DESC, id DESC);
CREATE INDEX threads_workshop_unread ON threads (workshop_id) WHERE workshop_unread_count > 0;

CREATE TABLE messages (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    thread_id uuid NOT NULL REFERENCES threads ON DELETE CASCADE,
    sender_id uuid NOT NULL REFERENCES users,
    sender_role text NOT NULL CHECK (sender_role IN ('motorist', 'workshop')),
    client_id text NOT NULL,
    sequence integer NOT NULL,
    body text NOT NULL CHECK (char_length(body) <= 2000),
    photo_url text,
    sent_at timestamptz NOT NULL DEFAULT now(),
    read_at timestamptz,
    CONSTRAINT messages_sequence_unique UNIQUE (thread_id, sequence),
    CONSTRAINT messages_client_id_unique UNIQUE (sender_id, client_id),
    CONSTRAINT messages_have_content CHECK (body <> '' OR photo_url IS NOT NULL)
);
