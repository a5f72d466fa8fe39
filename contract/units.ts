export const UNIT_SYSTEMS = ['us', 'metric'] as const;
export type UnitSystem = (typeof UNIT_SYSTEMS)[number];

interface UnitConversion {
  usUnit: string;
  metricUnit: string;
  /** Metric units per US unit. */
  factor: number;
}

const KILOGRAMS_PER_POUND = 0.45359237;

// Scrotal circumference is published in `cm` in both systems, so `cm` is never a source unit.
const UNIT_CONVERSIONS: UnitConversion[] = [
  { usUnit: 'lb', metricUnit: 'kg', factor: KILOGRAMS_PER_POUND },
  { usUnit: 'lb/day', metricUnit: 'kg/day', factor: KILOGRAMS_PER_POUND },
  { usUnit: 'in', metricUnit: 'cm', factor: 2.54 },
  { usUnit: 'sq in', metricUnit: 'cm²', factor: 6.4516 },
];

/** Catalogs store US units. Returns undefined for a unit that is the same in both systems. */
export function findUnitConversion(usUnit: string): UnitConversion | undefined {
  return UNIT_CONVERSIONS.find((conversion) => conversion.usUnit === usUnit);
}

/** Rounds half away from zero, so a value and its negation round to the same magnitude. */
export function roundToDecimals(value: number, decimalCount: number): number {
  const scale = 10 ** decimalCount;
  // The epsilon factor corrects products such as 1.005 * 100 = 100.49999999999999.
  const magnitude = Math.round(Math.abs(value) * scale * (1 + Number.EPSILON)) / scale;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}
