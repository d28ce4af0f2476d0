import type { Illustration } from './illustrationTypes';

export const CENTURIES = [17, 18, 19, 20, 21] as const;
export type Century = (typeof CENTURIES)[number];

export const BASE_SPIRITS = [
  'rum',
  'brandy',
  'arrack',
  'gin',
  'whiskey',
  'agave',
  'vodka',
  'wine',
  'beer',
  'cider',
  'none',
] as const;
export type BaseSpirit = (typeof BASE_SPIRITS)[number];

export const INGREDIENT_CATEGORIES = [
  'spirits',
  'wines',
  'citrus',
  'sugars',
  'spices',
  'teas',
  'other',
] as const;
export type IngredientCategory = (typeof INGREDIENT_CATEGORIES)[number];

export const ALLERGENS = ['egg', 'milk', 'nuts', 'gluten'] as const;
export type Allergen = (typeof ALLERGENS)[number];

export const UNITS = ['ml', 'oz', 'tsp', 'tbsp', 'cup', 'piece', 'dash', 'bottle'] as const;
export type Unit = (typeof UNITS)[number];

export const TEMPERATURES = ['hot', 'cold'] as const;
export type Temperature = (typeof TEMPERATURES)[number];

export interface RecipeLine {
  ingredientId: string;
  quantity: number;
  unit: Unit;
  optional: boolean;
  /** How the ingredient is prepared or used. Holds no amount, because recipes scale. */
  note?: string;
  /**
   * Fraction of the line's liquid, sugar and acid that reaches the bowl; 1 when absent. It is 0
   * for fruit that gives only its peel, and below 1 for slices, strained curds or a reduction.
   * It affects the computed balance only, never the amount that is shown or bought.
   */
  yieldFraction?: number;
}

export interface PreparationStep {
  text: string;
  /** Hours before serving at which the step starts. */
  leadTimeHours: number;
  /** An optional step, such as freezing a block of ice, does not count toward the lead time. */
  optional: boolean;
}

export interface Citation {
  author?: string;
  title: string;
  year?: number;
  locator?: string;
}

export interface OriginalFormulaLine {
  ingredient: string;
  /** Absent where the source prints no amount. */
  amount?: string;
}

export interface Recipe {
  /** Permanent, because user records refer to it. */
  id: string;
  name: string;
  eraCentury: Century;
  year?: number;
  historyNote: string;
  servings: number;
  temperature: Temperature;
  baseSpirits: BaseSpirit[];
  lines: RecipeLine[];
  steps: string[];
  garnish?: string;
  version: number;
  citation: Citation;
  originalFormula: OriginalFormulaLine[];
  adaptationNote: string;
  preparationSteps: PreparationStep[];
  safetyNote?: string;
  illustration: Illustration;
}

export interface Ingredient {
  /** Permanent, because user records refer to it. */
  id: string;
  name: string;
  /** Present on ingredients counted in pieces: the form of `name` for a quantity of 1 or less. */
  singularName?: string;
  /** True when `name` keeps its capital letter inside a sentence, as "Batavia arrack" does. */
  hasProperName?: boolean;
  category: IngredientCategory;
  definition: string;
  /** Ids of the more general ingredients, and of those trivially made from this one. */
  implies: string[];
  aliases: string[];
  allergens: Allergen[];
  abvPercent?: number;
  /** For a dry ingredient, per 100 ml as measured in a cup. */
  sugarGramsPer100Ml?: number;
  acidPercent?: number;
  /** Juice of one fruit, or volume of one egg. */
  volumeMlPerPiece?: number;
  /** Present on dry ingredients, which metric shows by weight. */
  gramsPerCup?: number;
  /** Size of the usual bottle. Present on liquids that a shopping list counts in bottles. */
  bottleVolumeMl?: number;
  /** True when a piece cannot be halved, as with an egg or a clove. */
  isIndivisible?: boolean;
  /** Water and ice: always covered, and absent from the inventory and from shopping lists. */
  isAlwaysAvailable?: boolean;
}
