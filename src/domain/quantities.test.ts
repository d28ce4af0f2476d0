import { UNIT_SYSTEMS } from '../../test/builders/catalogFixtures';
import { getIngredient, recipes } from '../catalog';
import type { RecipeLine } from '../catalog/types';
import type { Amount } from './amounts';
import { ML_PER_UNIT, type UnitSystem, type VolumeUnit } from './measures';
import { getLineQuantity } from './quantities';
import { MAX_SERVINGS } from './recordSchema';

/** Half of the coarsest step to which each unit is rounded. */
const MAX_ERROR_BY_UNIT: Record<string, number> = {
  ml: 2.5,
  g: 2.5,
  oz: 1 / 8,
  tsp: 1 / 8,
  tbsp: 1 / 4,
  cup: 1 / 8,
  bottle: 2.5 / 750,
  dash: 1,
  piece: 1,
};

function getExactValue(line: RecipeLine, scaleFactor: number, { unit }: Amount) {
  const quantity = line.quantity * scaleFactor;
  if (line.unit === 'piece') return quantity;
  const volumeMl = quantity * ML_PER_UNIT[line.unit];
  return unit === 'g'
    ? (volumeMl / ML_PER_UNIT.cup) * getIngredient(line.ingredientId).gramsPerCup!
    : volumeMl / ML_PER_UNIT[unit as VolumeUnit];
}

function findViolation(line: RecipeLine, scaleFactor: number, unitSystem: UnitSystem) {
  const { amount, detail } = getLineQuantity(line, scaleFactor, unitSystem);
  const error = Math.abs(amount.value - getExactValue(line, scaleFactor, amount));
  const isCounted = (unit: string) => unit === 'piece' || unit === 'dash';
  const foreignUnits = unitSystem === 'us' ? ['ml', 'g'] : ['oz', 'cup'];
  if (!(amount.value > 0)) return 'amount is not positive';
  if (detail && 'amount' in detail && !(detail.amount.value > 0)) return 'detail is not positive';
  if (!(error <= MAX_ERROR_BY_UNIT[amount.unit]! + 1e-6)) return 'amount is outside rounding';
  if (isCounted(line.unit) && amount.unit !== line.unit) return 'counted unit was converted';
  if (foreignUnits.includes(amount.unit)) return 'unit is from the other system';
  return undefined;
}

describe('getLineQuantity', () => {
  it.each(UNIT_SYSTEMS)(
    'is positive and within rounding for every recipe and scale in %s',
    (unitSystem) => {
      const violations = new Set<string>();
      for (const recipe of recipes) {
        for (let servings = 1; servings <= MAX_SERVINGS; servings += 1) {
          for (const line of recipe.lines) {
            const violation = findViolation(line, servings / recipe.servings, unitSystem);
            if (violation) violations.add(`${recipe.id}, ${line.ingredientId}: ${violation}`);
          }
        }
      }
      expect([...violations]).toEqual([]);
    },
  );
});
