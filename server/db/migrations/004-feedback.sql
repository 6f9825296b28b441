-- The app chooses the id, so a retry is stored once. Nothing about the sender is kept.
CREATE TABLE feedback (
  id uuid PRIMARY KEY,
  number bigint GENERATED ALWAYS AS IDENTITY UNIQUE,
  received_at timestamptz NOT NULL DEFAULT now(),
  app_version text NOT NULL,
  message text NOT NULL,
  log text
);
