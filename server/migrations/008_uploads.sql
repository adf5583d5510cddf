-- +goose Up
CREATE TABLE uploads (
    id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    owner_id uuid NOT NULL REFERENCES users,
    is_attached boolean NOT NULL DEFAULT false,
    created_at timestamptz NOT NULL DEFAULT now()
);
CREATE INDEX uploads_owner ON uploads (owner_id, created_at);
CREATE INDEX uploads_unattached ON uploads (created_at) WHERE NOT is_attached;

-- Each row opens an upload to those who may see one request, thread or job.
CREATE TABLE attachments (
    upload_id uuid NOT NULL REFERENCES uploads ON DELETE CASCADE,
    request_id uuid REFERENCES requests ON DELETE CASCADE,
    thread_id uuid REFERENCES threads ON DELETE CASCADE,
    job_id uuid REFERENCES jobs ON DELETE CASCADE,
    CONSTRAINT attachments_have_one_subject CHECK (num_nonnulls(request_id, thread_id, job_id) = 1)
);
CREATE INDEX attachments_upload ON attachments (upload_id);
CREATE INDEX attachments_thread ON attachments (thread_id) WHERE thread_id IS NOT NULL;
