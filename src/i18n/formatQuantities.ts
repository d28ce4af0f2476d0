import type { TFunction } from 'i18next';
import { getIngredient, getInlineIngredientName } from '../catalog';
import type { Ingredient, RecipeLine } from '../catalog/types';
import { type Amount, type DisplayUnit, getVolumeAmount } from '../domain/amounts';
import { getIngredientSources } from '../domain/ingredientSources';
import { ML_PER_UNIT, type UnitSystem } from '../domain/measures';
import { type AmountDetail, getLineQuantity } from '../domain/quantities';
import {
  findPurchaseEquivalent,
  getPurchaseAmounts,
  getUsedAmounts,
} from '../domain/shoppingAmounts';
import type { ShoppingRow } from '../domain/shoppingList';
import { joinDetails } from './joinText';

export interface QuantityText {
  /** The ingredient's name, singular after "1" or "½". */
  name: string;
  amount: string;
  /** The second line, such as "About 6 lemons". */
  detail?: string;
}

export interface ShoppingRowText extends QuantityText {
  /** Sentences on what else the amount includes, and on what the user could use instead. */
  notes: string[];
}

const DECIMAL_UNITS: readonly DisplayUnit[] = ['l', 'kg'];

/** Keyed by twenty-fourths, the common denominator of eighths and thirds. */
const FRACTION_GLYPHS: Record<number, string> = {
  3: '⅛',
  6: '¼',
  8: '⅓',
  9: '⅜',
  12: '½',
  15: '⅝',
  16: '⅔',
  18: '¾',
  21: '⅞',
};

const MINUTES_PER_HOUR = 60;
const HOURS_PER_DAY = 24;
const HOURS_PER_WEEK = 7 * HOURS_PER_DAY;

function formatFraction(value: number): string {
  const whole = Math.floor(value);
  const glyph = FRACTION_GLYPHS[Math.round((value - whole) * 24)];
  return glyph ? `${whole || ''}${glyph}` : String(value);
}

/** The interpolation values of a number. Rounding `count` up makes "½ cup" singular. */
function buildNumberOptions(value: number): { value: string; count: number } {
  return { value: formatFraction(value), count: Math.ceil(value) };
}

export function formatAmount(t: TFunction, { value, unit }: Amount): string {
  const options = buildNumberOptions(value);
  return t(
    `quantities.unit.${unit}`,
    DECIMAL_UNITS.includes(unit) ? { ...options, value: String(value) } : options,
  );
}

function getNameForAmount({ name, singularName }: Ingredient, amount: Amount | undefined): string {
  return amount?.unit === 'piece' && amount.value <= 1 ? (singularName ?? name) : name;
}

/** Bottles are labeled in milliliters in the US too. */
function formatBottleSize(t: TFunction, bottleVolumeMl = ML_PER_UNIT.bottle): string {
  return formatAmount(t, { value: bottleVolumeMl, unit: 'ml' });
}

function formatDetail(t: TFunction, detail: AmountDetail): string {
  switch (detail.kind) {
    case 'bottleSize':
      return t('quantities.detail.bottleSize', {
        count: detail.bottleCount,
        size: formatBottleSize(t),
      });
    case 'halfBottle':
      return t('quantities.detail.halfBottle', {
        amount: formatAmount(t, detail.amount),
        size: formatBottleSize(t),
      });
    case 'bottles': {
      const amount = formatAmount(t, detail.amount);
      return detail.bottleVolumeMl === ML_PER_UNIT.bottle
        ? t('quantities.detail.estimate', { amount })
        : t('quantities.detail.bottles', {
            amount,
            size: formatBottleSize(t, detail.bottleVolumeMl),
          });
    }
    case 'fruit':
      return t('quantities.detail.fruit', {
        amount: formatAmount(t, detail.amount),
        fruit: getInlineIngredientName({
          ...detail.fruit,
          name: getNameForAmount(detail.fruit, detail.amount),
        }),
      });
    case 'equivalent': {
      const amount = formatAmount(t, detail.amount);
      return detail.isExact ? amount : t('quantities.detail.estimate', { amount });
    }
  }
}

export function formatLineQuantity(
  t: TFunction,
  line: RecipeLine,
  scaleFactor: number,
  unitSystem: UnitSystem,
): QuantityText {
  const { amount, detail } = getLineQuantity(line, scaleFactor, unitSystem);
  return {
    name: getNameForAmount(getIngredient(line.ingredientId), amount),
    amount: formatAmount(t, amount),
    detail: detail && formatDetail(t, detail),
  };
}

/** The volume of a bowl or a serving: "2½ qt", "2.4 L", "4 oz". */
export function formatVolume(t: TFunction, volumeMl: number, unitSystem: UnitSystem): string {
  return formatAmount(t, getVolumeAmount(volumeMl, unitSystem));
}

function formatAmounts(t: TFunction, amounts: readonly Amount[]): string {
  return amounts.map((amount) => formatAmount(t, amount)).join(' + ');
}

function formatShoppingNotes(t: TFunction, row: ShoppingRow, unitSystem: UnitSystem): string[] {
  const share = row.isUsedDirectly || row.includedTotals.length > 1 ? 'part' : 'whole';
  const notes: string[] = row.includedTotals.map((total) => {
    const relation = getIngredientSources(total.ingredient.id).length > 0 ? 'product' : 'general';
    return t(`quantities.shopping.${relation}.${share}`, {
      amount: formatAmounts(t, getUsedAmounts(total, unitSystem)),
      ingredient: getInlineIngredientName(total.ingredient),
    });
  });
  if (row.ownedAlternative) {
    const ingredient = getInlineIngredientName(row.ownedAlternative);
    notes.push(t('quantities.shopping.alternative', { ingredient }));
  }
  return notes;
}

/** For example "2 bottles", with the detail "900 ml · 2 recipes". */
export function formatShoppingRow(
  t: TFunction,
  row: ShoppingRow,
  unitSystem: UnitSystem,
): ShoppingRowText {
  const { bottleVolumeMl = ML_PER_UNIT.bottle } = row.ingredient;
  const amounts = getPurchaseAmounts(row, unitSystem);
  const equivalent = findPurchaseEquivalent(row, unitSystem);
  const details = [
    row.isOptional && t('recipes.optional'),
    equivalent && formatAmount(t, equivalent),
    bottleVolumeMl !== ML_PER_UNIT.bottle &&
      t('quantities.shopping.bottleSize', { size: formatBottleSize(t, bottleVolumeMl) }),
    row.recipes.length > 1 && t('lists.recipeCount', { count: row.recipes.length }),
  ];
  return {
    name: getNameForAmount(row.ingredient, amounts[0]),
    amount: formatAmounts(t, amounts),
    detail: joinDetails(...details) || undefined,
    notes: formatShoppingNotes(t, row, unitSystem),
  };
}

/** "30 minutes", "1½ hours", "2 days" or "3 weeks". */
export function formatDuration(t: TFunction, hours: number): string {
  if (hours < 1) {
    return t('quantities.leadTime.minutes', { count: Math.round(hours * MINUTES_PER_HOUR) });
  }
  if (hours % HOURS_PER_WEEK === 0) {
    return t('quantities.leadTime.weeks', buildNumberOptions(hours / HOURS_PER_WEEK));
  }
  const remainingHours = hours % HOURS_PER_DAY;
  if (remainingHours === 0) {
    return t('quantities.leadTime.days', buildNumberOptions(hours / HOURS_PER_DAY));
  }
  if (hours < 2 * HOURS_PER_DAY) return t('quantities.leadTime.hours', buildNumberOptions(hours));
  return `${formatDuration(t, hours - remainingHours)} ${formatDuration(t, remainingHours)}`;
}

/** A timeline heading: "3 hours before" or "The day before". */
export function formatLeadTime(t: TFunction, leadTimeHours: number): string {
  return leadTimeHours === HOURS_PER_DAY
    ? t('quantities.leadTime.dayBefore')
    : t('quantities.leadTime.before', { duration: formatDuration(t, leadTimeHours) });
}
