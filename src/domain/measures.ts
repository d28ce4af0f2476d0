import type { Unit } from '../catalog/types';

export type UnitSystem = 'us' | 'metric';
export type VolumeUnit = Exclude<Unit, 'piece'>;

export const ML_PER_OUNCE = 29.57;

export const ML_PER_UNIT: Record<VolumeUnit, number> = {
  ml: 1,
  dash: 1,
  tsp: ML_PER_OUNCE / 6,
  tbsp: ML_PER_OUNCE / 2,
  oz: ML_PER_OUNCE,
  cup: ML_PER_OUNCE * 8,
  bottle: 750,
};
