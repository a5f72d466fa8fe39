import { z } from 'zod';

import type { Rep } from '@/contract/reps';

import { MAX_REP_COUNT } from '../admin/schemas';
import { createId } from './catalog/identity';
import { parseNumber, removeNumberFormat } from './input/numbers';
import { readRecords, type TableRecord } from './input/records';
import { collapseWhitespace, normalizeLabel } from './input/text';
import type { Report } from './report';

// prettier-ignore
const SPELLINGS = {
  id: ['Rep ID'],
  name: ['Rep', 'Rep Name', 'Representative', 'Nombre', 'Nome', 'Representante'],
  territory: ['Region', 'Area', 'Territorio', 'Região', 'Zona'],
  phone: ['Phone Number', 'Telephone', 'Tel', 'Cell', 'Mobile', 'Teléfono', 'Telefone', 'Celular'],
  email: ['Email Address', 'Correo', 'Correo electrónico'],
  latitude: ['Lat', 'Latitud'],
  longitude: ['Lng', 'Lon', 'Long', 'Longitud'],
  postalCodes: [
    'Postal Code', 'ZIP', 'ZIPs', 'ZIP Code', 'ZIP Codes', 'Código postal', 'Códigos postales',
    'CEP', 'CEPs',
  ],
  stateCodes: ['State Code', 'State', 'States', 'Estado', 'Estados', 'UF'],
};
type RepRecord = TableRecord<keyof typeof SPELLINGS>;

const AXES = {
  latitude: { limit: 90, hemispherePattern: /\s*°?\s*(?:N|(S))?$/i, example: '29.42' },
  longitude: { limit: 180, hemispherePattern: /\s*°?\s*(?:E|([WO]))?$/i, example: '-98.49' },
};

function readCoordinate({ getText, addError }: RepRecord, axis: keyof typeof AXES): number {
  const { limit, hemispherePattern, example } = AXES[axis];
  const text = getText(axis);
  const isNegativeHemisphere = Boolean(hemispherePattern.exec(text)?.[1]);
  // A coordinate is below 1,000, so a comma is always its decimal separator.
  const number = parseNumber(text.replace(hemispherePattern, '').replace(',', '.'), '.');
  if (number === undefined || Math.abs(number) > limit) {
    const fault = text ? `"${text}" is not a ${axis}` : `the ${axis} is blank`;
    addError(axis, `${fault}. Write decimal degrees, such as ${example}.`);
    return NaN;
  }
  return isNegativeHemisphere ? -Math.abs(number) : number;
}

function readPhone({ getText, addError }: RepRecord): string {
  const text = removeNumberFormat(getText('phone'));
  const phone = text.replace(/[\s().–-]/g, '');
  if (text && !/^\+?\d{7,15}$/.test(phone)) {
    addError('phone', `"${text}" is not one phone number. Write it like +1 512 555 0100.`);
  }
  return phone;
}

function readEmail({ getText, addError }: RepRecord): string {
  const email = getText('email').replace(/^mailto:/i, '');
  if (email && !z.email().safeParse(email).success) {
    addError('email', `"${email}" is not one email address. Write it like name@example.com.`);
  }
  return email;
}

function splitList(text: string): string[] {
  return text
    .toUpperCase()
    .split(/[\s,;|/]+/)
    .filter(Boolean);
}

function readPostalCodes(record: RepRecord, isInNorthAmerica: boolean): string[] {
  // A Canadian postal code contains a space.
  const text = removeNumberFormat(record.getText('postalCodes')).replace(
    /\b([A-Z]\d[A-Z]) (\d[A-Z]\d)\b/gi,
    '$1$2',
  );
  const codes = splitList(text).map((code) => {
    if (isInNorthAmerica && /^\d{4}$/.test(code)) {
      const message = `read "${code}" as "0${code}", because spreadsheets drop a leading zero.`;
      record.addWarning('postalCodes', message);
      return `0${code}`;
    }
    const pattern = isInNorthAmerica
      ? /^(\d{5}(-\d{4})?|[A-Z]\d[A-Z](\d[A-Z]\d)?)$/
      : /^(\d{4,6}|\d{5}-?\d{3}|[A-Z]\d{4}([A-Z]{3})?)$/;
    if (!pattern.test(code)) {
      const fix = 'Format the column as text, and write whole codes with spaces between them.';
      record.addError('postalCodes', `"${code}" is not a postal code. ${fix}`);
    }
    return isInNorthAmerica ? code.replace(/-\d{4}$/, '') : code;
  });
  return [...new Set(codes)];
}

function readStateCodes({ getText, addError }: RepRecord): string[] | undefined {
  const stateCodes = splitList(getText('stateCodes').replaceAll('.', ''));
  if (stateCodes.some((code) => !/^[A-Z]{2,3}$/.test(code))) {
    const message = `"${getText('stateCodes')}" is not a list of abbreviations, such as TX OK.`;
    addError('stateCodes', message);
  }
  return stateCodes.length > 0 ? [...new Set(stateCodes)] : undefined;
}

function readRep(record: RepRecord): Rep {
  const { getText, addError } = record;
  const name = collapseWhitespace(getText('name'));
  const territory = collapseWhitespace(getText('territory'));
  const phone = readPhone(record);
  const email = readEmail(record);
  const lat = readCoordinate(record, 'latitude');
  const lng = readCoordinate(record, 'longitude');

  if (!name) addError('name', 'the name is blank. Fill it in, or delete the row.');
  if (!phone && !email) addError('phone', 'fill in a phone number or an email address.');
  if (lat === 0 && lng === 0) addError('latitude', "0, 0 is in the ocean. Enter the rep's town.");
  if (lat < -60) addError('latitude', `${lat} is in Antarctica. Swap latitude and longitude.`);
  // A number with another country code is the only sign of a rep outside the Americas.
  if (lng > 0 && lat >= -60 && !/^\+[2-46-9]/.test(phone)) {
    addError('longitude', `${lng} is east of Greenwich. In the Americas, write -${lng}.`);
  }

  return {
    id: getText('id') || createId(normalizeLabel(name + territory)),
    name,
    territory,
    phone,
    email,
    lat,
    lng,
    postalCodes: readPostalCodes(record, lat > 14 && lng < -50),
    stateCodes: readStateCodes(record),
  };
}

/** Reads a table of reps, which is valid only if `report` gains no errors. */
export async function readReps(filePath: string, report: Report): Promise<Rep[]> {
  const records = await readRecords(
    filePath,
    {
      spellings: SPELLINGS,
      requiredFields: ['name', 'latitude', 'longitude'],
      rowNoun: 'rep',
      maxRowCount: MAX_REP_COUNT,
    },
    report,
  );
  const rowNumbersById = new Map<string, number>();
  return records.map((record) => {
    const rep = readRep(record);
    const earlierRowNumber = rowNumbersById.get(rep.id);
    if (earlierRowNumber) {
      const field = record.getText('id') ? 'id' : 'name';
      const message = `"${record.getText(field)}" is also in row ${earlierRowNumber}. Keep one row.`;
      record.addError(field, message);
    }
    rowNumbersById.set(rep.id, record.rowNumber);
    return rep;
  });
}
