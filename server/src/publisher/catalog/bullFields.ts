import type { Breed } from '@/contract/breeds';
import { MAX_GESTATION_DAYS, MIN_GESTATION_DAYS } from '@/contract/gestation';

import { parseBreed } from './breeds';
import type { ColumnLayout } from './columns';
import type { BullField, MediaField } from './headers';
import type { TableSettings } from './mapping';
import type { TableContext } from './traitColumn';
import type { CatalogDraft } from '../../admin/schemas';
import { isScientificNotation, parseNumber, removeNumberFormat } from '../input/numbers';
import { createCellProblem, createRowProblem, getCell, type TableRow } from '../input/tables';
import { collapseWhitespace, isBlank, normalizeLabel } from '../input/text';
import { isHttpsUrl } from '../media/urls';

export type DraftBull = CatalogDraft['bulls'][number];
export type BullFields = Omit<DraftBull, 'id'>;

const GESTATION_RANGE = { min: MIN_GESTATION_DAYS, max: MAX_GESTATION_DAYS };
const PLACEHOLDER_PATTERN = /^(0+|pending|pendiente|pendente|tb[ad]|unregistered|commercial)$/i;
const SUMMARY_PATTERN =
  /\b(averages?|avg|promedio)\b|^(mean|m[eé]dia( da raça)?|(grand )?totals?):?$/i;
const VIDEO_PAGE_PATTERN = /^https?:\/\/(www\.|m\.)?(youtube\.com|youtu\.be|vimeo\.com)\//i;

/**
 * Reads the cells of a row that are not traits, and reports those that are invalid. Returns
 * undefined for a summary row, and when the breed is unknown.
 */
export function readBullFields(
  row: TableRow,
  fields: ColumnLayout['fields'],
  settings: TableSettings,
  { table, separator, report }: TableContext,
): BullFields | undefined {
  function getText(field: BullField): string {
    const text = collapseWhitespace(getCell(row, fields[field]?.[0]));
    return isBlank(text) ? '' : text;
  }

  /** An absent column is reported once for the table, not here. */
  function addError(field: BullField, message: string): undefined {
    const index = fields[field]?.[0];
    if (index !== undefined) report.errors.push(createCellProblem(table, row, index, message));
  }

  function readIdentifier(field: 'code' | 'regNumber'): string {
    // The Simmental association prints another association's number in parentheses.
    const text = removeNumberFormat(getText(field).replace(/^\((.*)\)$/, '$1'));
    if (isScientificNotation(text)) {
      addError(field, `"${text}" has lost digits. Format the column as text and retype it.`);
    }
    return PLACEHOLDER_PATTERN.test(text) ? '' : text;
  }

  function readBreed(): Breed | undefined {
    const text = getText('breed');
    if (!text) return settings.breed ?? addError('breed', 'the breed is blank. Fill it in.');
    const mappedBreed = Object.entries(settings.breeds ?? {}).find(
      ([name]) => normalizeLabel(name) === normalizeLabel(text),
    )?.[1];
    return (
      mappedBreed ??
      parseBreed(text) ??
      addError(
        'breed',
        `"${text}" is not a known breed. Correct it, write "Other", or list it under "breeds" in a mapping file.`,
      )
    );
  }

  function readGestationDays(): number | null {
    const text = getText('gestationDays');
    const days = parseNumber(text, separator) ?? NaN;
    const { min, max } = GESTATION_RANGE;
    if (days >= min && days <= max) return Math.round(days);
    if (text && days !== 0) {
      addError('gestationDays', `"${text}" is not ${min} to ${max} days. Correct or clear it.`);
    }
    return null;
  }

  function readUrls(field: MediaField): string[] {
    return (fields[field] ?? []).flatMap((index) => {
      const texts = getCell(row, index).split(/[\s,;|]+(?=https?:)|[\s,;|]+$/i);
      const urls = texts.filter((text) => !isBlank(text));
      for (const url of urls) {
        const addUrlError = (message: string): void => {
          report.errors.push(createCellProblem(table, row, index, `"${url}" ${message}`));
        };
        if (!isHttpsUrl(url)) {
          addUrlError('is not an https:// address. For files on this computer, use --media.');
        } else if (VIDEO_PAGE_PATTERN.test(url)) {
          addUrlError('is a web page, which the app cannot play. Link to an MP4 file.');
        }
      }
      return urls.filter(isHttpsUrl).map((url) => new URL(url).href);
    });
  }

  // Not `getText`, because a registered name can be spelled like a blank mark, such as NA.
  const name = collapseWhitespace(getCell(row, fields.name?.[0]));
  const code = readIdentifier('code');
  const regNumber = readIdentifier('regNumber');
  const hasIdentifier = /\d/.test(code + regNumber);

  const summaryLabel = [name, code, regNumber, getCell(row, 0)].find(
    (text) => SUMMARY_PATTERN.test(text) && (!hasIdentifier || (!name && text === getCell(row, 0))),
  );
  if (summaryLabel) {
    report.warnings.push(createRowProblem(table, row, `skipped the summary "${summaryLabel}".`));
    return undefined;
  }
  if (!name) addError('name', 'the name is blank. Fill it in, or delete the row.');
  if (!code && !regNumber) {
    const field = fields.regNumber ? 'regNumber' : 'code';
    addError(field, 'the bull needs a registration number or a code to identify him. Fill one in.');
  }

  const breed = readBreed();
  const details = {
    sire: getText('sire'),
    dam: getText('dam'),
    photoUrls: readUrls('photoUrls'),
    videoUrls: readUrls('videoUrls'),
    progenyPhotoUrls: readUrls('progenyPhotoUrls'),
    gestationDays: readGestationDays(),
  };
  return breed && { code, name, regNumber, breed, ...details };
}
