import type { InventoryLine } from './entities';
import { getBullKey, type TankSummary } from './inventory';
import type { CatalogBull } from '../catalog';
import { buildSearchText, matchesSearchTerms, parseSearchTerms } from '../searchText';
import { sortByText } from '../textOrder';

/** One bull's lines in all tanks. */
export interface BullStock {
  key: string;
  bullId: string | null;
  bullLabel: string;
  strawCount: number;
  sexedCount: number;
  /** Ordered by tank, then canister. */
  holdings: { tankName: string; line: InventoryLine }[];
}

/** Returns the bulls sorted by name. */
export function groupByBull(tanks: TankSummary[]): BullStock[] {
  const stocksByKey = new Map<string, BullStock>();
  for (const tank of tanks) {
    for (const line of [...tank.lines].sort((left, right) => left.canister - right.canister)) {
      const { bullId, bullLabel } = line;
      const key = getBullKey(line);
      const stock = stocksByKey.get(key) ?? {
        key,
        bullId,
        bullLabel,
        strawCount: 0,
        sexedCount: 0,
        holdings: [],
      };
      stock.strawCount += line.straws;
      if (line.isSexed) stock.sexedCount += line.straws;
      stock.holdings.push({ tankName: tank.name, line });
      stocksByKey.set(key, stock);
    }
  }
  return sortByText([...stocksByKey.values()], (stock) => stock.bullLabel);
}

/** Returns a search by name and lot number, and by code and registration for a catalog bull. */
export function createStockSearch(
  stocks: BullStock[],
  bullsById: ReadonlyMap<string, CatalogBull> | undefined,
): (query: string) => BullStock[] {
  const indexedStocks = stocks.map((stock) => {
    const lotNumbers = new Set(stock.holdings.map(({ line }) => line.lotNumber));
    const catalogText = bullsById?.get(stock.bullId ?? '')?.searchText ?? '';
    return { stock, text: `${buildSearchText([stock.bullLabel, ...lotNumbers])} ${catalogText}` };
  });
  return (query) => {
    const terms = parseSearchTerms(query);
    return indexedStocks
      .filter(({ text }) => matchesSearchTerms(text, terms))
      .map(({ stock }) => stock);
  };
}
