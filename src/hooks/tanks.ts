import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';
import { useCallback, useMemo } from 'react';

import { readTankSummaries } from '@/src/db/tanks/tanks';
import { indexInventory, type Inventory, type TankSummary } from '@/src/domain/tanks/inventory';
import type { RefillSchedule } from '@/src/domain/tanks/nitrogen';

import { useDatabases } from './databases';

/** The prefix of every tank query. Invalidate it after any write to the tank tables. */
export const TANKS_KEY = ['tanks'];
const INVENTORY_KEY = [...TANKS_KEY, 'inventory'];

type ReminderTank = RefillSchedule & Pick<TankSummary, 'id' | 'name'>;

function useInventory<Selected>(
  select: UseQueryOptions<Inventory, Error, Selected>['select'],
): UseQueryResult<Selected> {
  const { userDatabase } = useDatabases();
  return useQuery({
    queryKey: INVENTORY_KEY,
    queryFn: async () => indexInventory(await readTankSummaries(userDatabase)),
    select,
  });
}

const selectTanks = (inventory: Inventory): TankSummary[] => inventory.tanks;
const selectBullIds = (inventory: Inventory): string[] => [...inventory.strawsByBullId.keys()];

/** Returns every tank with its lines. */
export function useTanks(): UseQueryResult<TankSummary[]> {
  return useInventory(selectTanks);
}

const selectReminderTanks = (inventory: Inventory): ReminderTank[] =>
  inventory.tanks
    .filter((tank) => tank.isReminderOn)
    .map(({ id, name, lastFilledOn, refillIntervalWeeks }) => ({
      id,
      name,
      lastFilledOn,
      refillIntervalWeeks,
    }));

/** Returns the same array until a nitrogen reminder changes, and undefined while loading. */
export function useReminderTanks(): ReminderTank[] | undefined {
  return useInventory(selectReminderTanks).data;
}

/** Counts the bull's straws in all tanks. Re-renders only when that number changes. */
export function useStrawsOnHand(bullId: string): number {
  const selectCount = useCallback(
    (inventory: Inventory) => inventory.strawsByBullId.get(bullId) ?? 0,
    [bullId],
  );
  return useInventory(selectCount).data ?? 0;
}

/** Returns the same set until a bull runs out or comes into stock. */
export function useBullIdsOnHand(): ReadonlySet<string> {
  const { data: bullIds } = useInventory(selectBullIds);
  return useMemo(() => new Set(bullIds), [bullIds]);
}
