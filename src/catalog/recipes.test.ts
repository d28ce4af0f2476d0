import { countSentences, getImpliedIds } from '../../test/catalogQueries';
import { recipeSchema } from './schema';
import { CENTURIES, type BaseSpirit, type Ingredient, type Recipe } from './types';
import { getIngredient, getLeadTimeHours, getRecipeAllergens, ingredients, recipes } from '.';

const BASE_SPIRIT_NAME_PATTERNS: Record<Exclude<BaseSpirit, 'none'>, RegExp> = {
  rum: /\brum$/i,
  brandy: /brandy|cognac|kirsch/i,
  arrack: /arrack/i,
  gin: /\bgin$|genever/i,
  whiskey: /whiskey|scotch/i,
  agave: /tequila|mezcal/i,
  vodka: /vodka/i,
  wine: /wine|port|sherry|madeira/i,
  beer: /ale$|stout/i,
  cider: /hard cider/i,
};

/** Words that name one ingredient wherever they appear in a method. */
const INGREDIENT_WORDS = (
  'sugar water ice lemon lime orange grapefruit pineapple nutmeg cinnamon clove mint tea milk ' +
  'egg honey vanilla rum brandy cognac gin vodka arrack wine sherry port soda bitters'
).split(' ');

const NUMBER_WITHOUT_TIME_OR_TEMPERATURE = /[¼½¾⅓⅔]|\b\d+\b(?!°|( to \d+)? (minute|hour|day|week))/;
const SPELLED_AMOUNT =
  /\b(an?|one|two|three|four|five|six) (teaspoon|tablespoon|ounce|pint|quart|liter|gram|cups? of)s?\b/i;

function getMethodText(recipe: Recipe) {
  return [...recipe.steps, recipe.garnish].join(' ');
}

function getNameStems({ name }: Ingredient) {
  const words = name.toLowerCase().split(/[ -]/);
  return words
    .filter((word) => !['juice', 'bags', 'dry', 'sweet', 'white'].includes(word))
    .map((word) => word.replace(/(ies|es|s)$/, ''));
}

describe.each(recipes)('$id', (recipe) => {
  const lineIngredients = recipe.lines.map((line) => getIngredient(line.ingredientId));
  const requiredIds = recipe.lines
    .filter((line) => !line.optional)
    .map((line) => line.ingredientId);
  const methodText = getMethodText(recipe).toLowerCase();

  it('matches the schema', () => {
    expect(recipeSchema.safeParse(recipe).error).toBeUndefined();
  });

  it('has a history note of two to four sentences', () => {
    expect([2, 3, 4]).toContain(countSentences(recipe.historyNote));
  });

  it('lists each ingredient once', () => {
    expect(new Set(lineIngredients).size).toBe(recipe.lines.length);
  });

  it('has no two required lines that one purchase covers', () => {
    const overlappingPurchases = ingredients.filter(({ id }) => {
      const coveredIds = [id, ...getImpliedIds(id)];
      return coveredIds.filter((coveredId) => requiredIds.includes(coveredId)).length > 1;
    });
    expect(overlappingPurchases).toEqual([]);
  });

  it('uses every line in its method', () => {
    const unusedIngredients = lineIngredients.filter(
      (ingredient) => !getNameStems(ingredient).some((stem) => methodText.includes(stem)),
    );
    expect(unusedIngredients.map(({ id }) => id)).toEqual([]);
  });

  it('has a line for every common ingredient that its steps name', () => {
    const lineNames = lineIngredients.map(({ name }) => name.toLowerCase()).join(' ');
    const stepText = recipe.steps.join(' ');
    const unlistedWords = INGREDIENT_WORDS.filter(
      (word) => new RegExp(`\\b${word}s?\\b`, 'i').test(stepText) && !lineNames.includes(word),
    );
    expect(unlistedWords).toEqual([]);
  });

  it('has no absolute amount in text that is shown beside scaled lines', () => {
    const texts = [
      getMethodText(recipe),
      ...recipe.lines.map((line) => line.note ?? ''),
      ...recipe.preparationSteps.map((step) => step.text),
    ];
    const textsWithAmounts = texts.filter(
      (text) => NUMBER_WITHOUT_TIME_OR_TEMPERATURE.test(text) || SPELLED_AMOUNT.test(text),
    );
    expect(textsWithAmounts).toEqual([]);
  });

  it('counts indivisible ingredients in whole pieces', () => {
    const fractionalLines = recipe.lines.filter(
      (line) => getIngredient(line.ingredientId).isIndivisible && !Number.isInteger(line.quantity),
    );
    expect(fractionalLines).toEqual([]);
  });

  it('has a required line for each base spirit', () => {
    const requiredNames = requiredIds.map((id) => getIngredient(id).name);
    const absentSpirits = recipe.baseSpirits.filter(
      (spirit) =>
        spirit !== 'none' &&
        !requiredNames.some((name) => BASE_SPIRIT_NAME_PATTERNS[spirit].test(name)),
    );
    expect(absentSpirits).toEqual([]);
  });
});

describe('recipe catalog', () => {
  it('has 8, 11, 25, 12 and 8 recipes from the 17th to the 21st century', () => {
    const counts = CENTURIES.map(
      (century) => recipes.filter((recipe) => recipe.eraCentury === century).length,
    );
    expect(counts).toEqual([8, 11, 25, 12, 8]);
  });

  it.each(['id', 'name', 'historyNote', 'adaptationNote'] as const)(
    'has no duplicate %s',
    (field) => {
      expect(new Set(recipes.map((recipe) => recipe[field])).size).toBe(recipes.length);
    },
  );

  it('is ordered by century and year, with undated recipes last in their century', () => {
    const sortKeys = recipes.map((recipe) => recipe.eraCentury * 10_000 + (recipe.year ?? 9999));
    expect(sortKeys).toEqual([...sortKeys].sort((first, second) => first - second));
  });

  it('dates each recipe within its century', () => {
    const misdatedRecipes = recipes.filter(
      ({ year, eraCentury }) => year !== undefined && Math.ceil(year / 100) !== eraCentury,
    );
    expect(misdatedRecipes).toEqual([]);
  });

  it.each(recipes.filter((recipe) => recipe.originalFormula.every((line) => !line.amount)))(
    'labels $id, whose source has no amounts, as a reconstruction',
    (recipe) => {
      expect(recipe.adaptationNote).toContain('reconstruction');
    },
  );

  it.each(recipes.filter((recipe) => getRecipeAllergens(recipe).includes('egg')))(
    'tells how to make the eggs in $id safe',
    (recipe) => {
      expect(recipe.safetyNote).toMatch(/pasteurized|160°F \(71°C\)/);
    },
  );

  describe.each(recipes.filter((recipe) => /\blight it\b/.test(getMethodText(recipe))))(
    'flamed recipe $id',
    (recipe) => {
      it('limits the flame to one batch', () => {
        expect(recipe.safetyNote).toContain('one batch at a time');
      });

      it('offers a method without fire', () => {
        expect(getMethodText(recipe)).toContain('Without fire:');
      });
    },
  );

  // The party timeline merges steps by text, so a text must determine its lead time.
  it('gives identical preparation texts the same lead time', () => {
    const steps = recipes.flatMap((recipe) => recipe.preparationSteps);
    const distinctSteps = new Set(steps.map((step) => `${step.leadTimeHours} ${step.text}`));
    expect(distinctSteps.size).toBe(new Set(steps.map((step) => step.text)).size);
  });

  it('has an optional freezing step exactly where a line calls for a block of ice', () => {
    const recipesWithBlock = recipes.filter((recipe) =>
      recipe.lines.some((line) => line.note?.includes('block')),
    );
    const recipesWithStep = recipes.filter((recipe) =>
      recipe.preparationSteps.some(
        (step) => step.optional && step.text === 'Freeze a large block of ice.',
      ),
    );
    expect(recipesWithStep.map(({ id }) => id)).toEqual(recipesWithBlock.map(({ id }) => id));
  });

  it('has at least half of its recipes ready within an hour', () => {
    const quickRecipes = recipes.filter((recipe) => getLeadTimeHours(recipe) <= 1);
    expect(quickRecipes.length).toBeGreaterThanOrEqual(recipes.length / 2);
  });

  it('uses typographic apostrophes', () => {
    expect(JSON.stringify([recipes, ingredients]).match(/\S*'\S*/g)).toBeNull();
  });
});
