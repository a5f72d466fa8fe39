-- Up Migration

CREATE TABLE catalogs (
  id integer GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
  version text NOT NULL UNIQUE,
  published_at timestamptz NOT NULL DEFAULT now(),
  bull_count integer NOT NULL,
  uncompressed_bytes integer NOT NULL,
  gzip_content bytea NOT NULL,
  is_current boolean NOT NULL DEFAULT false
);
CREATE UNIQUE INDEX catalogs_single_current ON catalogs (is_current) WHERE is_current;

CREATE TABLE media (
  name text PRIMARY KEY,
  content bytea NOT NULL,
  created_at timestamptz NOT NULL DEFAULT now()
);

-- EXTERNAL storage skips recompression, and lets substring() read only the requested range.
ALTER TABLE catalogs ALTER COLUMN gzip_content SET STORAGE EXTERNAL;
ALTER TABLE media ALTER COLUMN content SET STORAGE EXTERNAL;

CREATE TABLE news (
  id text PRIMARY KEY,
  -- {title, body} per language code.
  translations jsonb NOT NULL,
  image_url text,
  published_at timestamptz NOT NULL
);
CREATE INDEX news_published_at ON news (published_at DESC);

-- The list is only read and replaced whole, so it is a single row.
CREATE TABLE rep_list (
  is_singleton boolean PRIMARY KEY DEFAULT true CHECK (is_singleton),
  reps jsonb NOT NULL
);
INSERT INTO rep_list (reps) VALUES ('[]');
