import { readFullHistory } from '@/src/db/tanks/history';
import { buildCatalogBull } from '@/tests/factories/catalog';
import { buildChange, buildTankSummary, storeTank } from '@/tests/factories/tanks';
import { openTestDatabases } from '@/tests/support/databases';
import { commitOperation, commitUndo } from '@/tests/support/inventory';

import { createI18n } from '.';
import { buildHistoryRows, buildInventoryRows } from './tankExport';

test('the inventory has translated headings, catalog codes and escaped text', () => {
  const bull = buildCatalogBull({ name: 'Río Seco', code: '99BN305', regNumber: 'R104' });
  const tank = buildTankSummary({ name: '=Curral' }, [
    { bullId: bull.id, bullLabel: bull.name, lotNumber: '007' },
  ]);
  expect(buildInventoryRows([tank], new Map([[bull.id, bull]]), createI18n('pt').t)).toEqual([
    ['Botijão', 'Caneca', 'Rack', 'Touro', 'Código', 'Registro', 'Sexado', 'Partida', 'Palhetas'],
    ["'=Curral", 1, 'A', 'Río Seco', '99BN305', 'R104', 'Não', '="007"', 10],
  ]);
});

test('the history has local times, signed numbers and a row for an undo', async () => {
  const { userDatabase } = await openTestDatabases();
  const { tankId, lineIds } = await storeTank(userDatabase, {}, [{}]);
  const change = buildChange({
    note: '@214',
    occurredAt: new Date(2019, 4, 5, 17, 30).toISOString(),
  });
  await commitOperation(userDatabase, { type: 'use', lineId: lineIds[0]!, count: 3 }, change);
  await commitUndo(userDatabase, change.changeId);
  const entries = await readFullHistory(userDatabase, tankId);

  const rows = buildHistoryRows([{ tankName: 'Barn', entries }], createI18n('en').t);

  expect(rows[1]).toEqual([
    '2019-05-05 17:30',
    'Barn',
    'Used',
    'Old Red',
    1,
    'A',
    -3,
    '',
    '',
    '',
    "'@214",
  ]);
  expect(rows[3]).toEqual(expect.arrayContaining(['Undo (Used)', 3]));
});
