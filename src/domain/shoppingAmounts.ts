import type { Ingredient } from '../catalog/types';
import {
  type Amount,
  findBulkVolume,
  findBulkWeight,
  getLiquidAmount,
  LIQUID_ROUNDING,
  roundUpToStep,
} from './amounts';
import { getSpoonAmount, MIN_CUP_VOLUME_ML } from './kitchenMeasures';
import { ML_PER_UNIT, type UnitSystem, type VolumeUnit } from './measures';
import { convertToGrams } from './quantities';
import type { IngredientTotal } from './shoppingList';

function roundVolumeUp(volumeMl: number, unit: VolumeUnit, step: number): Amount {
  return { value: roundUpToStep(volumeMl / ML_PER_UNIT[unit], step), unit };
}

function getMeasureToBuy(
  { gramsPerCup }: Ingredient,
  volumeMl: number,
  unitSystem: UnitSystem,
): Amount {
  if (volumeMl < ML_PER_UNIT.tbsp) return roundVolumeUp(volumeMl, 'tsp', 1 / 4);
  if (!gramsPerCup) {
    const { unit, step } = LIQUID_ROUNDING[unitSystem];
    return roundVolumeUp(volumeMl, unit, step);
  }
  if (unitSystem === 'metric') {
    return { value: roundUpToStep(convertToGrams(volumeMl, gramsPerCup), 5), unit: 'g' };
  }
  return volumeMl < MIN_CUP_VOLUME_ML
    ? roundVolumeUp(volumeMl, 'tbsp', 1 / 2)
    : roundVolumeUp(volumeMl, 'cup', 1 / 4);
}

/** Whole bottles, or a large amount in liters, quarts, kilograms or pounds. */
function findShopAmount(
  { bottleVolumeMl, gramsPerCup }: Ingredient,
  volumeMl: number,
  unitSystem: UnitSystem,
): Amount | undefined {
  if (bottleVolumeMl) return { value: roundUpToStep(volumeMl / bottleVolumeMl, 1), unit: 'bottle' };
  return gramsPerCup
    ? findBulkWeight(convertToGrams(volumeMl, gramsPerCup), unitSystem, roundUpToStep)
    : findBulkVolume(volumeMl, unitSystem, roundUpToStep);
}

/**
 * What to buy, always rounded up: bottles, whole pieces, or a weight or volume. Has two entries
 * when the menu both counts and measures an ingredient that has no volume per piece.
 */
export function getPurchaseAmounts(total: IngredientTotal, unitSystem: UnitSystem): Amount[] {
  const { ingredient, volumeMl, pieceCount } = total;
  const { volumeMlPerPiece } = ingredient;
  const allPieces = pieceCount + (volumeMlPerPiece ? volumeMl / volumeMlPerPiece : 0);
  const amounts: Amount[] = [];
  if (allPieces > 0) amounts.push({ value: roundUpToStep(allPieces, 1), unit: 'piece' });
  if (volumeMl > 0 && !volumeMlPerPiece) {
    amounts.push(
      findShopAmount(ingredient, volumeMl, unitSystem) ??
        getMeasureToBuy(ingredient, volumeMl, unitSystem),
    );
  }
  return amounts;
}

/** The volume that the menu uses, in spoons when it is only a few dashes. */
function getUsedVolume(volumeMl: number, unitSystem: UnitSystem): Amount {
  return volumeMl < ML_PER_UNIT.tbsp
    ? getSpoonAmount(volumeMl)
    : getLiquidAmount(volumeMl, unitSystem);
}

/** As `getPurchaseAmounts`, but with a liquid's volume in place of whole bottles. */
export function getUsedAmounts(total: IngredientTotal, unitSystem: UnitSystem): Amount[] {
  return total.pieceCount > 0 || total.ingredient.gramsPerCup
    ? getPurchaseAmounts(total, unitSystem)
    : [getUsedVolume(total.volumeMl, unitSystem)];
}

/** Under a purchase in a shop's unit, the amount that the recipes measure out of it. */
export function findPurchaseEquivalent(
  { ingredient, volumeMl }: IngredientTotal,
  unitSystem: UnitSystem,
): Amount | undefined {
  if (volumeMl === 0 || ingredient.volumeMlPerPiece) return undefined;
  if (!findShopAmount(ingredient, volumeMl, unitSystem)) return undefined;
  return ingredient.gramsPerCup
    ? getMeasureToBuy(ingredient, volumeMl, unitSystem)
    : getUsedVolume(volumeMl, unitSystem);
}
