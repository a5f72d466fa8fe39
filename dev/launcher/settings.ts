const DEFAULT_DATABASE_URL = 'postgres://postgres@127.0.0.1:5432/sirebook_dev';

/** This token is public, so it is only for servers that listen on loopback. */
export const DEV_PUBLISHER_TOKEN = 'sirebook-dev-publisher-token';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}
