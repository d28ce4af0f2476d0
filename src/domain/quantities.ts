import { getIngredient } from '../catalog';
import type { Ingredient, RecipeLine } from '../catalog/types';
import {
  type Amount,
  findBulkVolume,
  findBulkWeight,
  getLiquidAmount,
  ML_PER_BULK_UNIT,
  roundToStep,
  roundVolumeToUnit,
} from './amounts';
import { getIngredientSources } from './ingredientSources';
import { findCupAmount, getSpoonAmount, MIN_CUP_VOLUME_ML } from './kitchenMeasures';
import { ML_PER_UNIT, type UnitSystem, type VolumeUnit } from './measures';

/** The second line under an amount. */
export type AmountDetail =
  | { kind: 'bottleSize'; bottleCount: number }
  | { kind: 'halfBottle'; amount: Amount }
  | { kind: 'bottles'; amount: Amount; bottleVolumeMl: number }
  | { kind: 'fruit'; amount: Amount; fruit: Ingredient }
  | { kind: 'equivalent'; amount: Amount; isExact: boolean };

export interface LineQuantity {
  amount: Amount;
  detail?: AmountDetail;
}

/** Half of the 5 ml to which volumes are rounded. */
const VOLUME_TOLERANCE_ML = 2.5;
/** A smaller volume would be shown as "about 1 bottle" when it is more than one. */
const MIN_BOTTLE_DETAIL_VOLUME_ML = ML_PER_UNIT.bottle * 1.125;
/** More dashes than this are quicker to measure than to count. */
const MAX_COUNTED_DASHES = 12;
/** Below this weight, rounding to 5 g would change an amount noticeably. */
const MIN_GRAMS_IN_FIVES = 50;

export function convertToGrams(volumeMl: number, gramsPerCup: number): number {
  return (volumeMl / ML_PER_UNIT.cup) * gramsPerCup;
}

export function roundPieces(pieceCount: number, ingredient: Ingredient): number {
  return roundToStep(pieceCount, ingredient.isIndivisible ? 1 : 1 / 2);
}

function getDryAmount(volumeMl: number, gramsPerCup: number, unitSystem: UnitSystem): Amount {
  if (unitSystem === 'us') return findCupAmount(volumeMl) ?? getSpoonAmount(volumeMl);
  const grams = convertToGrams(volumeMl, gramsPerCup);
  if (grams < 1) return getSpoonAmount(volumeMl);
  return { value: roundToStep(grams, grams < MIN_GRAMS_IN_FIVES ? 1 : 5), unit: 'g' };
}

function getMeasuredAmount(
  line: { unit: VolumeUnit; ingredient: Ingredient; volumeMl: number; isScaled: boolean },
  unitSystem: UnitSystem,
): Amount {
  const { unit, ingredient, volumeMl, isScaled } = line;
  const isSpoon = unit === 'tsp' || unit === 'tbsp';
  if (isSpoon && !isScaled) return roundVolumeToUnit(volumeMl, unit, 1 / 8);
  if (isSpoon && volumeMl < MIN_CUP_VOLUME_ML) return getSpoonAmount(volumeMl);
  if (ingredient.gramsPerCup) return getDryAmount(volumeMl, ingredient.gramsPerCup, unitSystem);
  if (unitSystem === 'us' && (isSpoon || unit === 'cup')) {
    if (volumeMl < MIN_CUP_VOLUME_ML) return getSpoonAmount(volumeMl);
    return findCupAmount(volumeMl) ?? getLiquidAmount(volumeMl, unitSystem);
  }
  return getLiquidAmount(volumeMl, unitSystem);
}

function buildEstimate(amount: Amount | undefined): AmountDetail | undefined {
  return amount && { kind: 'equivalent', amount, isExact: false };
}

function findBulkDetail(volumeMl: number, unitSystem: UnitSystem): AmountDetail | undefined {
  const amount = findBulkVolume(volumeMl, unitSystem);
  if (!amount) return undefined;
  const errorMl = Math.abs(amount.value * ML_PER_BULK_UNIT[unitSystem] - volumeMl);
  return { kind: 'equivalent', amount, isExact: errorMl <= VOLUME_TOLERANCE_ML };
}

function findVolumeDetail(
  ingredient: Ingredient,
  volumeMl: number,
  unitSystem: UnitSystem,
): AmountDetail | undefined {
  const { gramsPerCup, bottleVolumeMl } = ingredient;
  if (gramsPerCup) {
    return buildEstimate(findBulkWeight(convertToGrams(volumeMl, gramsPerCup), unitSystem));
  }
  const source = getIngredientSources(ingredient.id).find(({ unit }) => unit === 'piece');
  if (source) {
    const pieceCount = volumeMl * source.quantityPerMl;
    const value = roundToStep(pieceCount, pieceCount < 2 ? 1 / 2 : 1);
    return { kind: 'fruit', amount: { value, unit: 'piece' }, fruit: source.ingredient };
  }
  if (bottleVolumeMl && volumeMl >= MIN_BOTTLE_DETAIL_VOLUME_ML) {
    const value = roundToStep(volumeMl / bottleVolumeMl, 1 / 4);
    return { kind: 'bottles', amount: { value, unit: 'bottle' }, bottleVolumeMl };
  }
  return findBulkDetail(volumeMl, unitSystem);
}

/** Scales `line` by `scaleFactor`, then rounds once. */
export function getLineQuantity(
  line: RecipeLine,
  scaleFactor: number,
  unitSystem: UnitSystem,
): LineQuantity {
  const { unit } = line;
  const ingredient = getIngredient(line.ingredientId);
  const quantity = line.quantity * scaleFactor;
  if (unit === 'piece') return { amount: { value: roundPieces(quantity, ingredient), unit } };

  const volumeMl = quantity * ML_PER_UNIT[unit];
  if (unit === 'dash') {
    const amount = roundVolumeToUnit(volumeMl, unit, 1);
    if (amount.value <= MAX_COUNTED_DASHES) return { amount };
    return { amount, detail: buildEstimate(getLiquidAmount(volumeMl, unitSystem)) };
  }
  if (unit === 'bottle') {
    const amount = roundVolumeToUnit(volumeMl, unit, 1 / 2);
    // Any other fraction of a bottle has to be measured, so it is shown as a volume.
    if (Math.abs(amount.value * ML_PER_UNIT.bottle - volumeMl) <= VOLUME_TOLERANCE_ML) {
      const detail: AmountDetail =
        amount.value < 1
          ? { kind: 'halfBottle', amount: getLiquidAmount(volumeMl, unitSystem) }
          : { kind: 'bottleSize', bottleCount: amount.value };
      return { amount, detail };
    }
  }
  return {
    amount: getMeasuredAmount(
      { unit, ingredient, volumeMl, isScaled: scaleFactor !== 1 },
      unitSystem,
    ),
    detail: findVolumeDetail(ingredient, volumeMl, unitSystem),
  };
}
