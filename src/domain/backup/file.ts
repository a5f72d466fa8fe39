import { z } from 'zod';

import { assertIntegrity } from './integrity';
import {
  buildUserData,
  type Collection,
  COLLECTIONS,
  type DataScope,
  dataScopeSchema,
  RECORD_SCHEMAS,
  type UserData,
  type UserRecord,
} from './userData';
import { splitIntoChunks } from '../chunks';

export const MAX_FILE_BYTE_COUNT = 20_000_000;

const FORMAT_NAME = 'sirebook';
const FORMAT_VERSION = 1;
const FORMAT_PATTERN = /^\{\s*"format"\s*:\s*"sirebook"/;
const REPLACEMENT_CHARACTER = '\ufffd';
const RECORDS_PER_TASK = 2_000;

export interface BackupFile {
  scope: DataScope;
  createdAt: string;
  data: UserData;
}

export type FileProblem =
  'empty' | 'truncated' | 'foreign' | 'newerFormat' | 'oversized' | 'damaged' | 'unreadable';

export class BackupFileError extends Error {
  constructor(
    readonly problem: FileProblem,
    message: string,
  ) {
    super(message);
  }
}

export function isOversizedError(error: unknown): boolean {
  return error instanceof BackupFileError && error.problem === 'oversized';
}

const headerSchema = z.object({ format: z.literal(FORMAT_NAME), version: z.int().min(1) });

// Records are validated in chunks that yield, so the screen keeps responding.
const envelopeSchema = z.object({
  scope: dataScopeSchema,
  createdAt: z.iso.datetime(),
  data: z.record(z.enum(COLLECTIONS), z.custom<unknown[]>(Array.isArray)),
});

export function assertFileSize(byteCount: number): void {
  if (byteCount > MAX_FILE_BYTE_COUNT) {
    throw new BackupFileError('oversized', `byteCount ${byteCount} exceeds ${MAX_FILE_BYTE_COUNT}`);
  }
}

/** Escapes U+FFFD, so that a literal one in a file always means a wrong text encoding. */
export function serializeBackupFile(file: BackupFile): string {
  const document = { format: FORMAT_NAME, version: FORMAT_VERSION, ...file };
  return JSON.stringify(document).replaceAll(REPLACEMENT_CHARACTER, '\\ufffd');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    const isOwnFormat = FORMAT_PATTERN.test(text) || `{"format":"${FORMAT_NAME}"`.startsWith(text);
    throw new BackupFileError(isOwnFormat ? 'truncated' : 'foreign', String(error));
  }
}

async function parseRecords(collection: Collection, items: unknown[]): Promise<UserRecord[]> {
  const records: UserRecord[] = [];
  for (const chunk of splitIntoChunks(items, RECORDS_PER_TASK)) {
    if (records.length > 0) await new Promise((resolve) => setTimeout(resolve, 0));
    records.push(...chunk.map((item) => RECORD_SCHEMAS[collection].parse(item)));
  }
  return records;
}

async function parseContents(document: unknown): Promise<BackupFile> {
  const { scope, createdAt, data: items } = envelopeSchema.parse(document);
  const records = new Map<Collection, UserRecord[]>();
  for (const name of COLLECTIONS) records.set(name, await parseRecords(name, items[name]));
  const data = buildUserData((name) => records.get(name) ?? []);
  assertIntegrity(data, scope);
  return { scope, createdAt, data };
}

/** Rejects with a `BackupFileError` unless `text` is a complete and consistent file. */
export async function parseBackupFile(text: string): Promise<BackupFile> {
  // `trim` also removes a byte order mark.
  const json = text.trim();
  if (json === '') throw new BackupFileError('empty', 'text is empty');
  const document = parseJson(json);
  const header = headerSchema.safeParse(document);
  if (!header.success) throw new BackupFileError('foreign', header.error.message);
  const { version } = header.data;
  if (version > FORMAT_VERSION) {
    throw new BackupFileError('newerFormat', `version ${version} exceeds ${FORMAT_VERSION}`);
  }
  if (json.includes(REPLACEMENT_CHARACTER)) {
    throw new BackupFileError('damaged', 'text is not valid UTF-8');
  }
  return parseContents(document).catch((error: unknown) => {
    throw new BackupFileError('damaged', String(error));
  });
}
