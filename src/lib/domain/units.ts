import type { UnitSystem } from '@/lib/content/taxonomy';

import { roundToDecimals } from './format';

export const CM_PER_INCH = 2.54;
const KG_PER_POUND = 0.45359237;
const IMPERIAL_REGION_CODES = ['US', 'LR', 'MM'];

export const WEIGHT_UNIT_LABELS: Record<UnitSystem, string> = { metric: 'kg', imperial: 'lb' };

export function getDefaultUnits(regionCode: string | null): UnitSystem {
  return IMPERIAL_REGION_CODES.includes(regionCode ?? '') ? 'imperial' : 'metric';
}

/** Converts a weight entered in `units` to the stored value: kg with two decimals. */
export function convertToKg(weight: number, units: UnitSystem): number {
  return roundToDecimals(units === 'imperial' ? weight * KG_PER_POUND : weight, 2);
}

/** Converts a stored weight to the displayed value: `units` with one decimal. */
export function convertFromKg(weightKg: number, units: UnitSystem): number {
  return roundToDecimals(units === 'imperial' ? weightKg / KG_PER_POUND : weightKg, 1);
}
