import { type Amount, EPSILON, roundToStep, roundVolumeToUnit } from './amounts';
import { ML_PER_UNIT } from './measures';

/** A larger unit is used only when rounding to it changes the amount by at most this share. */
const MAX_RELATIVE_ERROR = 0.07;

export const MIN_CUP_VOLUME_ML = ML_PER_UNIT.cup / 4 - EPSILON;

/** The fractions of a set of measuring cups. Eighths are added to whole cups only. */
const CUP_FRACTIONS = [0, 1 / 8, 1 / 4, 1 / 3, 1 / 2, 2 / 3, 3 / 4, 7 / 8, 1];
/** From here up, quarters alone are within `MAX_RELATIVE_ERROR`. */
const MIN_CUPS_IN_QUARTERS = 3;

function isAccurate(roundedValue: number, value: number): boolean {
  return Math.abs(roundedValue - value) <= value * MAX_RELATIVE_ERROR;
}

function roundCups(cups: number): number {
  if (cups >= MIN_CUPS_IN_QUARTERS) return roundToStep(cups, 1 / 4);
  return CUP_FRACTIONS.map((fraction) => Math.floor(cups) + fraction).reduce((best, candidate) =>
    Math.abs(candidate - cups) < Math.abs(best - cups) ? candidate : best,
  );
}

/** Undefined below ¼ cup, and below 1 cup when no measuring cup is close enough. */
export function findCupAmount(volumeMl: number): Amount | undefined {
  if (volumeMl < MIN_CUP_VOLUME_ML) return undefined;
  const cups = volumeMl / ML_PER_UNIT.cup;
  const value = roundCups(cups);
  return cups >= 1 || isAccurate(value, cups) ? { value, unit: 'cup' } : undefined;
}

/** Teaspoons below 1 tbsp, and below 2 tbsp where they are much closer; otherwise tablespoons. */
export function getSpoonAmount(volumeMl: number): Amount {
  const tablespoons = volumeMl / ML_PER_UNIT.tbsp;
  const amount = roundVolumeToUnit(volumeMl, 'tbsp', 1 / 2);
  if (tablespoons >= 2 || (amount.value >= 1 && isAccurate(amount.value, tablespoons))) {
    return amount;
  }
  return roundVolumeToUnit(volumeMl, 'tsp', volumeMl < ML_PER_UNIT.tsp ? 1 / 8 : 1 / 4);
}
