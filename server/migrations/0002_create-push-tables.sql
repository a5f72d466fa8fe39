-- Up Migration

CREATE TABLE devices (
  id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  token text NOT NULL UNIQUE,
  platform text NOT NULL,
  lang text NOT NULL,
  notify_news boolean NOT NULL,
  notify_data boolean NOT NULL,
  registered_at timestamptz NOT NULL DEFAULT now()
);

-- Unlogged, because losing the counters in a crash is harmless.
CREATE UNLOGGED TABLE rate_limits (
  key text PRIMARY KEY,
  request_count integer NOT NULL,
  expires_at timestamptz NOT NULL
);
