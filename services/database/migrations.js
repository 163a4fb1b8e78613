/** MIGRATIONS[n] upgrades user_version n to n + 1. Append a step; never edit a released one. */
export const MIGRATIONS = [
  `
  CREATE TABLE cache (key TEXT PRIMARY KEY, value TEXT NOT NULL);

  -- sequence is null until the mutation is first sent.
  CREATE TABLE outbox (
    position INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    sequence INTEGER,
    mutation TEXT NOT NULL
  );

  -- What each queued mutation writes. data is JSON; 'null' deletes the document.
  CREATE TABLE pending_writes (
    outbox_position INTEGER NOT NULL,
    path TEXT NOT NULL,
    data TEXT NOT NULL,
    PRIMARY KEY (outbox_position, path)
  );
  CREATE INDEX pending_writes_by_path ON pending_writes (path, outbox_position);

  -- The user's library. data is what screens show: the latest pending write, else the server's copy.
  CREATE TABLE documents (
    path TEXT PRIMARY KEY,
    collection TEXT NOT NULL,
    search_name TEXT,
    version REAL NOT NULL DEFAULT 0,
    server_data TEXT NOT NULL DEFAULT 'null',
    pending_data TEXT,
    data TEXT AS (nullif(coalesce(pending_data, server_data), 'null')),
    title_id TEXT AS (data ->> 'titleId') STORED,
    list_id TEXT AS (data ->> 'listId') STORED,
    sort_key AS (
      coalesce(data ->> 'position', data ->> 'watchedAt', data ->> 'createdAt', data ->> 'at')
    ) STORED,
    -- Stored so that the diary and the statistics parse no JSON for the rows that they only count.
    created_at INTEGER AS (data ->> 'createdAt') STORED,
    is_date_exact INTEGER AS (data ->> 'isDateExact') STORED,
    stars REAL AS (data ->> 'stars') STORED,
    title_type TEXT AS (data ->> '$.title.type') STORED,
    runtime_minutes INTEGER AS (data ->> '$.title.runtimeMinutes') STORED,
    genres TEXT AS (data -> '$.title.genres') STORED
  );
  CREATE INDEX documents_by_order ON documents (collection, list_id, sort_key, title_id);
  CREATE INDEX documents_by_title ON documents (title_id, collection, list_id, sort_key);
  CREATE INDEX documents_by_diary_order
    ON documents (collection, list_id, is_date_exact, sort_key, created_at)
    WHERE collection = 'watchEntries';

  CREATE VIEW lists AS
    SELECT data, sort_key AS created_at FROM documents
    WHERE collection = 'lists' AND list_id IS NULL AND sort_key IS NOT NULL;

  CREATE VIEW items AS
    SELECT data, title_id, search_name, list_id, sort_key AS position FROM documents
    WHERE collection = 'items' AND sort_key IS NOT NULL;

  CREATE VIEW reviews AS
    SELECT data, title_id, search_name, stars, sort_key AS created_at FROM documents
    WHERE collection = 'reviews' AND list_id IS NULL AND sort_key IS NOT NULL;

  CREATE VIEW swipes AS
    SELECT data, title_id, sort_key AS at FROM documents
    WHERE collection = 'swipes' AND list_id IS NULL AND sort_key IS NOT NULL;

  CREATE VIEW watch_entries AS
    SELECT data, title_id, search_name, sort_key AS watched_at, is_date_exact, created_at,
      title_type, runtime_minutes, genres
    FROM documents
    WHERE collection = 'watchEntries' AND list_id IS NULL AND sort_key IS NOT NULL;

  -- An entry without an exact date is neither shown nor counted once its title has an exact one.
  CREATE VIEW diary_entries AS
    SELECT * FROM watch_entries AS entry
    WHERE is_date_exact OR NOT EXISTS (
      SELECT 1 FROM watch_entries WHERE title_id = entry.title_id AND is_date_exact
    );
  `,
];
