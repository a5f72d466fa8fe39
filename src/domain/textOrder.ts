import { normalizeSearchText } from './searchText';

/** Ignores case and accents, and orders `Advance 9K` before `Advance 40K`. */
export function sortByText<Item>(items: Item[], getText: (item: Item) => string): Item[] {
  // Comparing precomputed keys avoids Intl.Collator, which makes a native call per pair on Hermes.
  return items
    .map((item) => ({
      item,
      sortKey: normalizeSearchText(getText(item)).replace(/\d+/g, (digits) =>
        digits.padStart(9, '0'),
      ),
    }))
    .sort(
      (left, right) => Number(left.sortKey > right.sortKey) - Number(left.sortKey < right.sortKey),
    )
    .map(({ item }) => item);
}
