import type { Unit } from '../catalog/types';
import { ML_PER_UNIT, type UnitSystem, type VolumeUnit } from './measures';

export type DisplayUnit = Unit | 'l' | 'qt' | 'gal' | 'g' | 'kg' | 'lb';

/** A quantity that is rounded and ready to show. `value` is never 0. */
export interface Amount {
  value: number;
  unit: DisplayUnit;
}

/** A quart or a liter: the units in which a bowl is measured. */
export const ML_PER_BULK_UNIT: Record<UnitSystem, number> = {
  us: ML_PER_UNIT.cup * 4,
  metric: 1000,
};

const QUARTS_PER_GALLON = 4;
/** Punch bowls are sold in quarts up to this size. */
const MAX_QUARTS = 16;
const GRAMS_PER_POUND = 453.6;

/** Absorbs floating-point error, so that 0.1 * 30 is not rounded up to 4. */
export const EPSILON = 1e-9;

/** The nearest multiple of `step`, and at least `step`. */
export function roundToStep(value: number, step: number): number {
  return Math.max(1, Math.round(value / step + EPSILON)) / (1 / step);
}

/** The next multiple of `step`, and at least `step`. */
export function roundUpToStep(value: number, step: number): number {
  return Math.max(1, Math.ceil(value / step - EPSILON)) / (1 / step);
}

export function roundVolumeToUnit(volumeMl: number, unit: VolumeUnit, step: number): Amount {
  return { value: roundToStep(volumeMl / ML_PER_UNIT[unit], step), unit };
}

export const LIQUID_ROUNDING = {
  us: { unit: 'oz', step: 1 / 4 },
  metric: { unit: 'ml', step: 5 },
} as const;

/** To ¼ oz or 5 ml. A volume that would round to 0 is given in teaspoons. */
export function getLiquidAmount(volumeMl: number, unitSystem: UnitSystem): Amount {
  const { unit, step } = LIQUID_ROUNDING[unitSystem];
  return volumeMl / ML_PER_UNIT[unit] < step / 2
    ? roundVolumeToUnit(volumeMl, 'tsp', 1 / 8)
    : roundVolumeToUnit(volumeMl, unit, step);
}

/** Liters, quarts or gallons. Undefined below 1 L or 1 qt. */
export function findBulkVolume(
  volumeMl: number,
  unitSystem: UnitSystem,
  round = roundToStep,
): Amount | undefined {
  const value = volumeMl / ML_PER_BULK_UNIT[unitSystem];
  if (value < 1 - EPSILON) return undefined;
  if (unitSystem === 'metric') return { value: round(value, 0.1), unit: 'l' };
  return value > MAX_QUARTS
    ? { value: round(value / QUARTS_PER_GALLON, 1 / 4), unit: 'gal' }
    : { value: round(value, 1 / 4), unit: 'qt' };
}

/** Kilograms or pounds. Undefined below 1 kg or 1 lb. */
export function findBulkWeight(
  grams: number,
  unitSystem: UnitSystem,
  round = roundToStep,
): Amount | undefined {
  if (unitSystem === 'metric') {
    return grams >= 1000 ? { value: round(grams / 1000, 0.1), unit: 'kg' } : undefined;
  }
  const pounds = grams / GRAMS_PER_POUND;
  return pounds >= 1 ? { value: round(pounds, 1 / 4), unit: 'lb' } : undefined;
}

/** The volume of a bowl or a serving, in the largest unit that suits it. */
export function getVolumeAmount(volumeMl: number, unitSystem: UnitSystem): Amount {
  return findBulkVolume(volumeMl, unitSystem) ?? getLiquidAmount(volumeMl, unitSystem);
}
