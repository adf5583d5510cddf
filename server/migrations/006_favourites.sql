-- +goose Up
CREATE TABLE favourites (
    user_id uuid NOT NULL REFERENCES users,
    workshop_id uuid NOT NULL REFERENCES workshops,
    created_at timestamptz NOT NULL DEFAULT now(),
    PRIMARY KEY (user_id, workshop_id)
);
