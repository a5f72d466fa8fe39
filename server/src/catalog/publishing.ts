import type { CatalogDraft, CatalogPublishResult, CatalogSummary } from '../admin/schemas';
import type { ServerContext } from '../context';
import { assertConsistentCatalog, buildCatalog } from './buildCatalog';
import { listMediaUrls } from './listMediaUrls';
import { insertCatalog, listCatalogs, setCurrentVersion } from './repository';
import type { Queryable } from '../db/database';
import { acquireLock } from '../db/locks';
import { HttpError } from '../http/errors';
import { compressJson } from '../http/gzipJson';
import { assertMediaUploaded } from '../media/repository';
import type { PushQueue } from '../push/queue';

/** `2027.18` is the 18th version published in 2027. */
function createNextVersion(catalogs: CatalogSummary[]): string {
  const prefix = `${new Date().getUTCFullYear()}.`;
  const sequenceNumbers = catalogs
    .filter(({ version }) => version.startsWith(prefix))
    .map(({ version }) => Number(version.slice(prefix.length)));
  return prefix + (Math.max(0, ...sequenceNumbers) + 1);
}

async function activateVersion(
  transaction: Queryable,
  pushQueue: PushQueue | undefined,
  version: string,
): Promise<CatalogPublishResult> {
  const meta = await setCurrentVersion(transaction, version);
  if (!meta) throw new HttpError(404, `Catalog version ${version} does not exist`);
  await pushQueue?.enqueue(transaction, { type: 'data', id: version });
  return { ...meta, isPushQueued: pushQueue !== undefined };
}

export async function publishCatalog(
  { database, pushQueue }: ServerContext,
  draft: CatalogDraft,
  baseVersion: string | null,
): Promise<CatalogPublishResult> {
  assertConsistentCatalog(draft);
  await assertMediaUploaded(database, listMediaUrls(draft));

  return database.runTransaction(async (transaction) => {
    await acquireLock(transaction, 'currentCatalog');
    const catalogs = await listCatalogs(transaction);
    const currentVersion = catalogs.find((catalog) => catalog.isCurrent)?.version ?? null;
    if (currentVersion !== baseVersion) {
      throw new HttpError(
        409,
        `The current version is ${currentVersion}, but baseVersion is ${baseVersion}; ` +
          'review the changes against the current version and publish again',
      );
    }
    const version = createNextVersion(catalogs);
    const content = await compressJson(buildCatalog(draft, version));
    await insertCatalog(transaction, { ...content, version, bullCount: draft.bulls.length });
    return activateVersion(transaction, pushQueue, version);
  });
}

/** `requestedVersion` defaults to the version published before the current one. */
export function rollbackCatalog(
  { database, pushQueue }: ServerContext,
  requestedVersion: string | undefined,
): Promise<CatalogPublishResult> {
  return database.runTransaction(async (transaction) => {
    await acquireLock(transaction, 'currentCatalog');
    const catalogs = await listCatalogs(transaction);
    const currentIndex = catalogs.findIndex((catalog) => catalog.isCurrent);
    const version = requestedVersion ?? catalogs[currentIndex + 1]?.version;
    if (version === undefined) {
      throw new HttpError(409, 'No catalog version precedes the current one');
    }
    if (version === catalogs[currentIndex]?.version) {
      throw new HttpError(409, `Catalog version ${version} is already current`);
    }
    return activateVersion(transaction, pushQueue, version);
  });
}
