import { randomUUID } from 'node:crypto';

import { recordBreeding, saveSire } from '@/src/db/breeding';
import { writeCalendarExport } from '@/src/db/calendarExports';
import { insertFavorite } from '@/src/db/favorites';
import { upsertPlan } from '@/src/db/plans';
import { chosenRepIdEntry } from '@/src/db/reps';
import { writeSavedSearch } from '@/src/db/savedSearches';
import { writeSettings } from '@/src/db/settings';
import {
  consumeStraws,
  moveStraws,
  recountStraws,
  removeLine,
  undoChange,
} from '@/src/db/tanks/changes';
import { saveFill } from '@/src/db/tanks/tanks';
import { upsertUserProtocol } from '@/src/db/userProtocols';
import { getCalendarFingerprint } from '@/src/domain/calendarExport';
import type { SqlExecutor } from '@/src/services/database';

import { buildSire } from './breeding';
import { buildFavorite } from './favorite';
import { buildPlan, getProtocol } from './plan';
import { buildChange, storeFill, storeTank } from './tanks';

const SAVED_AT = '2027-01-05T15:00:00.000Z';
const LANDMARK = { bullId: '99AN1482', bullLabel: 'Cedar Rim Landmark' };
const ADVANCE = { bullId: '99HP871', bullLabel: 'Sandhill Advance 40K' };
const TYPED_BULL = { bullId: null, bullLabel: 'Peñón “Viejo” 7' };

async function storePreferences(executor: SqlExecutor) {
  await writeSettings(executor, {
    lang: 'en',
    theme: 'system',
    units: 'metric',
    notifyNews: false,
    notifyData: true,
  });
  await chosenRepIdEntry.write(executor, 'r1');
  await insertFavorite(
    executor,
    buildFavorite({ ...LANDMARK, note: 'For the heifers 🐄', addedAt: SAVED_AT }),
  );
  await writeSavedSearch(executor, {
    id: randomUUID(),
    name: 'Heifer bulls',
    query: 'cedar',
    breeds: ['angus', 'red-angus'],
    ranges: [{ traitKey: 'BW', min: -2.5, max: null, maxPercentile: 25 }],
    isOnHandOnly: true,
    sortKey: 'BW',
    sortDir: 'asc',
    traitLabels: { BW: { en: 'Birth weight', es: 'Peso al nacer', pt: 'Peso ao nascer' } },
    createdAt: SAVED_AT,
  });
}

async function storePlans(executor: SqlExecutor) {
  const protocol = {
    ...getProtocol('co-synch-7-day-cows'),
    id: randomUUID(),
    name: 'Home protocol',
    source: 'user' as const,
  };
  await upsertUserProtocol(executor, protocol);

  const springPlan = buildPlan({
    breedingAt: '2027-05-15T08:00',
    status: 'scheduled',
    hasReminders: true,
  });
  Object.assign(springPlan.steps[0]!, {
    customAction: 'Pour-on',
    note: 'North chute',
    isEdited: true,
  });
  const fallPlan = buildPlan({
    name: 'Vacas de otoño',
    headCount: 6,
    protocol,
    breedingAt: '2026-12-10T08:00',
    status: 'completed',
  });
  for (const plan of [springPlan, fallPlan]) await upsertPlan(executor, plan);
  await writeCalendarExport(executor, {
    planId: springPlan.id,
    eventIds: ['event-1', 'event-2', 'event-3'],
    fingerprint: getCalendarFingerprint(springPlan),
  });

  const sires = [
    buildSire({ ...LANDMARK, planId: springPlan.id, headCount: 72 }),
    buildSire({ ...ADVANCE, planId: springPlan.id, headCount: 8, isSexed: true }),
    buildSire({ ...TYPED_BULL, planId: fallPlan.id, headCount: 6 }),
  ];
  for (const sire of sires) await saveSire(executor, sire, SAVED_AT);
  return { springPlanId: springPlan.id, fallPlanId: fallPlan.id };
}

async function storeInventory(executor: SqlExecutor, planId: string) {
  const barn = await storeTank(executor, { location: 'Calving shed', isReminderOn: true }, [
    { ...LANDMARK, canister: 2, cane: 'A', straws: 30, lotNumber: '2417' },
    { ...LANDMARK, canister: 2, cane: 'B', straws: 5, isSexed: true },
    { ...ADVANCE, canister: 3, cane: 'D', straws: 12, isSexed: true },
    { ...TYPED_BULL, canister: 1, cane: '', straws: 6 },
    { bullLabel: 'Old Red', canister: 4, cane: 'E', straws: 2 },
  ]);
  const truck = await storeTank(executor, { name: 'Truck tank', canisterCount: 3 });
  const [landmarkId, , advanceId, typedId, removedId] = barn.lineIds as [
    string,
    string,
    string,
    string,
    string,
  ];
  const createChange = (day: number, note = '') =>
    buildChange({ occurredAt: `2026-12-${day}T15:00:00.000Z`, note });

  await recordBreeding(executor, { ...createChange(10), planId }, [{ lineId: typedId, count: 6 }]);
  await consumeStraws(executor, createChange(11, '=Cows 14, 22'), { lineId: landmarkId, count: 2 });
  const target = { tankId: truck.tankId, canister: 1, cane: 'T' };
  await moveStraws(executor, createChange(12), { lineId: landmarkId, count: 4, target });
  await recountStraws(executor, createChange(13), { lineId: advanceId, count: 10 });
  await removeLine(executor, createChange(14), { lineId: removedId });
  const undoneChange = createChange(15);
  await consumeStraws(executor, undoneChange, { lineId: advanceId, count: 1 });
  await undoChange(executor, undoneChange.changeId, '2026-12-16T15:00:00.000Z');

  await storeFill(executor, barn.tankId, '2027-01-02');
  const removedFill = {
    id: randomUUID(),
    tankId: barn.tankId,
    filledOn: '2027-01-03',
    note: 'Twice',
  };
  await saveFill(executor, { ...removedFill, updatedAt: SAVED_AT, removedAt: SAVED_AT });
  return { barnTankId: barn.tankId, truckTankId: truck.tankId, landmarkLineId: landmarkId };
}

/** Stores every kind of personal data: 39 straws in "Barn tank" and 4 in "Truck tank". */
export async function storeEveryKindOfData(executor: SqlExecutor) {
  await storePreferences(executor);
  const planIds = await storePlans(executor);
  return { ...planIds, ...(await storeInventory(executor, planIds.fallPlanId)) };
}
