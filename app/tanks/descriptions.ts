import type { TFunction } from 'i18next';

import type { InventoryLine } from '@/src/domain/tanks/entities';
import { countBulls, type TankSummary } from '@/src/domain/tanks/inventory';
import type { RefillStatus } from '@/src/domain/tanks/nitrogen';
import { joinDetails } from '@/src/i18n/joinDetails';

/** `Canister 2, cane D` */
export function describeLocation(
  { canister, cane }: Pick<InventoryLine, 'canister' | 'cane'>,
  t: TFunction,
): string {
  return t(cane ? 'tanks.location.canisterCane' : 'tanks.location.canister', { canister, cane });
}

/** `Sexed · Lot 2417` */
export function describeBatch({ isSexed, lotNumber }: InventoryLine, t: TFunction): string {
  return joinDetails([
    isSexed && t('tanks.line.sexed'),
    lotNumber && t('tanks.line.lot', { lotNumber }),
  ]);
}

/** `Sandhill Advance 40K · Canister 2, cane D · Sexed` */
export function describeLine(line: InventoryLine, t: TFunction): string {
  return joinDetails([line.bullLabel, describeLocation(line, t), describeBatch(line, t)]);
}

/** `Calving shed · 7 bulls` */
export function describeTank(tank: TankSummary, t: TFunction): string {
  return joinDetails([tank.location, t('tanks.bullCount', { count: countBulls(tank.lines) })]);
}

/** `Nitrogen due in 5 days` */
export function describeRefill(status: RefillStatus | null, t: TFunction): string {
  if (!status) return t('tanks.nitrogen.notLogged');
  const { remainingDays } = status;
  if (remainingDays < 0) return t('tanks.nitrogen.overdueBy', { count: -remainingDays });
  if (remainingDays === 0) return t('tanks.nitrogen.dueToday');
  return t('tanks.nitrogen.dueIn', { count: remainingDays });
}
