import type { Breed } from '@/contract/breeds';
import { TRAIT_GROUPS, type TraitDef, type TraitGroup } from '@/contract/catalog';
import { findUnitConversion, roundToDecimals, type UnitSystem } from '@/contract/units';

import type { CatalogBull, InstalledCatalog } from './catalog';

const DEFAULT_MAX_DECIMALS = 3;

export interface TraitSection {
  group: TraitGroup;
  traitDefs: TraitDef[];
}

function getTraitGroup(traitDef: TraitDef): TraitGroup {
  return traitDef.group ?? (traitDef.kind === 'index' ? 'index' : 'other');
}

/** Omits empty groups. */
export function groupTraits(traitDefs: TraitDef[]): TraitSection[] {
  return TRAIT_GROUPS.map((group) => ({
    group,
    traitDefs: traitDefs.filter((traitDef) => getTraitGroup(traitDef) === group),
  })).filter((section) => section.traitDefs.length > 0);
}

/** Returns the traits for which at least one of `bulls` has a value. */
export function getTraitsOfBulls(traitDefs: TraitDef[], bulls: CatalogBull[]): TraitDef[] {
  return traitDefs.filter(({ key }) => bulls.some((bull) => bull.values[key] !== undefined));
}

export function getBreedsWithTrait(catalog: InstalledCatalog, traitKey: string): Breed[] {
  const breeds = new Set(
    catalog.bulls.filter((bull) => bull.values[traitKey] !== undefined).map((bull) => bull.breed),
  );
  return catalog.breeds.filter((breed) => breeds.has(breed));
}

export function getTraitAbbreviation(traitDef: TraitDef): string {
  return traitDef.abbreviation ?? traitDef.key;
}

export interface DisplayUnit {
  unit: string;
  /** Display units per catalog unit. */
  factor: number;
  /** The same in both systems, because the publisher rounds a metric table's values to it. */
  maxDecimals: number;
}

export function getDisplayUnit(traitDef: TraitDef, units: UnitSystem): DisplayUnit {
  const conversion = units === 'metric' ? findUnitConversion(traitDef.unit) : undefined;
  return {
    unit: conversion?.metricUnit ?? traitDef.unit,
    factor: conversion?.factor ?? 1,
    maxDecimals: traitDef.maxDecimals ?? DEFAULT_MAX_DECIMALS,
  };
}

export function convertToDisplayUnit(catalogValue: number, displayUnit: DisplayUnit): number {
  return roundToDecimals(catalogValue * displayUnit.factor, displayUnit.maxDecimals);
}

export interface DisplayValue {
  value: number;
  minDecimals: number;
  maxDecimals: number;
}

/** Whole numbers have no decimals (94), and small fractions keep trailing zeros (0.50). */
export function getDisplayValue(
  catalogValue: number,
  traitDef: TraitDef,
  units: UnitSystem,
): DisplayValue {
  const displayUnit = getDisplayUnit(traitDef, units);
  const value = convertToDisplayUnit(catalogValue, displayUnit);
  const isSmallFraction = Math.abs(value) < 10 && !Number.isInteger(value);
  const minDecimals = isSmallFraction ? (traitDef.maxDecimals ?? 0) : 0;
  return { value, minDecimals, maxDecimals: displayUnit.maxDecimals };
}

/** Returns a bar length from 0.01 to 1; percentile 1 is the longest. */
export function getPercentileFraction(percentile: number): number {
  return Math.min(1, (101 - percentile) / 100);
}
