import { readdir } from 'node:fs/promises';
import path from 'node:path';

import { normalizeRegNumber, normalizeStudCode } from '@/contract/identifiers';

import { createMediaName } from '../../media/mediaName';
import type { DraftBull } from '../catalog/bullFields';
import { removeAccents } from '../input/text';
import { InputError, type Report } from '../report';
import { findVideoFile, getPictureFile, isPicturePath, type MediaFile } from './files';
import { groupBy } from '../groupBy';
import { mapConcurrently } from './mapConcurrently';

export interface BullsWithMedia {
  bulls: DraftBull[];
  /** The files to upload, by the URL that each will have on the server. */
  filesByUrl: Map<string, MediaFile>;
}

/** A NAAB code, or a number with an optional prefix, at the start of a name. */
const IDENTIFIER_PATTERNS = [
  /^\d+[ _-]?[a-z]{2}[ _-]?\d+(?![a-z\d])/i,
  /^([a-z]{1,4}[ _-]+[#+]*)?[a-z\d]+/i,
  /^[a-z\d]+/i,
];
const PROGENY_PATTERN = /(?<![a-z])(progeny|progenie|calf|calves|crias?|filhos?)(?![a-z])/i;
const SYSTEM_FILE_PATTERN = /(^|[\\/])(\.|thumbs\.db$|desktop\.ini$)/i;

/** Returns the relative paths of the files, with `a.jpg` before `a-2.jpg` before `a-10.jpg`. */
async function listFiles(directory: string): Promise<string[]> {
  const entries = await readdir(directory, { recursive: true, withFileTypes: true }).catch(() => {
    throw new InputError(`${directory}: there is no directory with this name.`);
  });
  const { compare } = new Intl.Collator('en', { numeric: true });
  const removeExtension = (filePath: string): string => filePath.replace(/\.\w+$/, '');
  return entries
    .filter((entry) => !entry.isDirectory())
    .map((entry) => path.relative(directory, path.join(entry.parentPath, entry.name)))
    .filter((relativePath) => !SYSTEM_FILE_PATTERN.test(relativePath))
    .sort((first, second) => compare(removeExtension(first), removeExtension(second)));
}

/** Returns a function that lists the bulls named by a file, or else by one of its directories. */
function createBullFinder(bulls: DraftBull[]): (relativePath: string) => DraftBull[] {
  const bullsByCode = groupBy(bulls, ({ code }) => normalizeStudCode(code));
  const bullsByRegNumber = groupBy(bulls, ({ regNumber }) => normalizeRegNumber(regNumber));
  return (relativePath) => {
    for (const segment of relativePath.split(path.sep).reverse()) {
      for (const pattern of IDENTIFIER_PATTERNS) {
        const identifier = pattern.exec(segment)?.[0];
        const matches =
          identifier &&
          (bullsByCode.get(normalizeStudCode(identifier)) ??
            bullsByRegNumber.get(normalizeRegNumber(identifier)));
        if (matches) return matches;
      }
    }
    return [];
  };
}

/** Adds the pictures and videos in `directory` to their bulls, ahead of those from the table. */
export async function attachMedia(
  bulls: DraftBull[],
  directory: string,
  report: Report,
  onProgress: (doneCount: number, totalCount: number) => void,
): Promise<BullsWithMedia> {
  const findBulls = createBullFinder(bulls);
  const matchedFiles = (await listFiles(directory)).flatMap((relativePath) => {
    const filePath = path.join(directory, relativePath);
    const addProblem = (severity: keyof Report, message: string): [] => {
      report[severity].push({ location: filePath, message, groupKey: message });
      return [];
    };
    const [bull, otherBull] = findBulls(relativePath);
    if (!isPicturePath(filePath) && !findVideoFile(filePath)) {
      return addProblem('warnings', 'skipped, because it is not a picture or an MP4 or MOV video.');
    }
    if (!bull) {
      const message =
        "skipped, because its name starts with no bull's code or registration number.";
      return addProblem('warnings', message);
    }
    if (otherBull) {
      const message = `both ${bull.name} and ${otherBull.name} have this number. Name the file by code.`;
      return addProblem('errors', message);
    }
    return [{ bull, filePath, isProgeny: PROGENY_PATTERN.test(removeAccents(relativePath)) }];
  });

  const filesByUrl = new Map<string, MediaFile>();
  async function prepareFile(file: MediaFile): Promise<string> {
    const url = `/media/${createMediaName(await file.loadContent(), file.extension)}`;
    filesByUrl.set(url, file);
    return url;
  }

  let doneCount = 0;
  const filesByBull = groupBy(matchedFiles, ({ bull }) => bull);
  async function attachFiles(bull: DraftBull): Promise<DraftBull> {
    const urls: Record<'photos' | 'progeny' | 'videos', string[]> = {
      photos: [],
      progeny: [],
      videos: [],
    };
    let thumbnailUrl: string | undefined;
    for (const { filePath, isProgeny } of filesByBull.get(bull) ?? []) {
      const video = findVideoFile(filePath);
      const kind = video ? 'videos' : isProgeny ? 'progeny' : 'photos';
      urls[kind].push(await prepareFile(video ?? getPictureFile(filePath, 'full')));
      if (kind === 'photos') {
        thumbnailUrl ??= await prepareFile(getPictureFile(filePath, 'thumbnail'));
      }
      doneCount += 1;
      onProgress(doneCount, matchedFiles.length);
    }
    return {
      ...bull,
      photoUrls: [...new Set([...urls.photos, ...bull.photoUrls])],
      videoUrls: [...new Set([...urls.videos, ...bull.videoUrls])],
      progenyPhotoUrls: [...new Set([...urls.progeny, ...bull.progenyPhotoUrls])],
      thumbnailUrl,
    };
  }

  return { bulls: await mapConcurrently(bulls, attachFiles), filesByUrl };
}
