import { z } from 'zod';
import {
  BACKDROP_COLORS,
  BACKDROP_MOTIFS,
  EFFECTS,
  GARNISHES,
  LIQUID_COLORS,
  PROPS,
  VESSELS,
} from './illustrationTypes';
import {
  ALLERGENS,
  BASE_SPIRITS,
  CENTURIES,
  INGREDIENT_CATEGORIES,
  TEMPERATURES,
  UNITS,
  type Ingredient,
  type Recipe,
} from './types';

// Only tests import this module: the bundled JSON cannot change after a build.

const textSchema = z.string().regex(/^\S(.*\S)?$/, 'Expected one trimmed, non-empty line');
const percentSchema = z.number().positive().max(100);
const positiveIntegerSchema = z.int().positive();
const ingredientIdSchema = z.string().regex(/^ingredient:[a-z]+(-[a-z]+)*$/);

export const ingredientSchema = z.strictObject({
  id: ingredientIdSchema,
  name: textSchema,
  singularName: textSchema.optional(),
  hasProperName: z.boolean().optional(),
  category: z.enum(INGREDIENT_CATEGORIES),
  definition: textSchema,
  implies: z.array(ingredientIdSchema),
  aliases: z.array(textSchema),
  allergens: z.array(z.enum(ALLERGENS)),
  abvPercent: percentSchema.optional(),
  sugarGramsPer100Ml: z.number().positive().optional(),
  acidPercent: percentSchema.optional(),
  volumeMlPerPiece: positiveIntegerSchema.optional(),
  gramsPerCup: positiveIntegerSchema.optional(),
  bottleVolumeMl: positiveIntegerSchema.optional(),
  isIndivisible: z.boolean().optional(),
  isAlwaysAvailable: z.boolean().optional(),
}) satisfies z.ZodType<Ingredient>;

const recipeLineSchema = z.strictObject({
  ingredientId: ingredientIdSchema,
  quantity: z.number().positive(),
  unit: z.enum(UNITS),
  optional: z.boolean(),
  note: textSchema.optional(),
  yieldFraction: z.number().min(0).lt(1).optional(),
});

const preparationStepSchema = z.strictObject({
  text: textSchema.max(60),
  leadTimeHours: z.number().positive(),
  optional: z.boolean(),
});

const illustrationSchema = z.strictObject({
  vessel: z.enum(VESSELS),
  liquidColor: z.enum(LIQUID_COLORS),
  backdropColor: z.enum(BACKDROP_COLORS),
  backdropMotif: z.enum(BACKDROP_MOTIFS),
  effect: z.enum(EFFECTS),
  garnishes: z.array(z.enum(GARNISHES)),
  leftProps: z.array(z.enum(PROPS)).max(2),
  rightProps: z.array(z.enum(PROPS)).max(2),
});

export const recipeSchema = z.strictObject({
  id: z.string().regex(/^punch:[a-z]+(-[a-z]+)*$/),
  name: textSchema.max(30),
  eraCentury: z.literal(CENTURIES),
  year: positiveIntegerSchema.optional(),
  historyNote: textSchema,
  servings: z.int().min(6).max(30),
  temperature: z.enum(TEMPERATURES),
  baseSpirits: z.array(z.enum(BASE_SPIRITS)).min(1),
  lines: z.array(recipeLineSchema).min(3),
  steps: z.array(textSchema).min(2),
  garnish: textSchema.optional(),
  version: positiveIntegerSchema,
  citation: z.strictObject({
    author: textSchema.optional(),
    title: textSchema,
    year: positiveIntegerSchema.optional(),
    locator: textSchema.optional(),
  }),
  originalFormula: z
    .array(z.strictObject({ ingredient: textSchema, amount: textSchema.optional() }))
    .min(1),
  adaptationNote: textSchema,
  preparationSteps: z.array(preparationStepSchema),
  safetyNote: textSchema.optional(),
  illustration: illustrationSchema,
}) satisfies z.ZodType<Recipe>;
