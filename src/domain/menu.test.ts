import { buildRecipe } from '../../test/builders/catalogFixtures';
import { recipes } from '../catalog';
import type { Recipe } from '../catalog/types';
import { buildTimeline, getMenuItems, getTotalServings } from './menu';

const [first, second] = recipes as [Recipe, Recipe];

describe('getMenuItems', () => {
  const list = {
    recipeIds: [second.id, 'tiki:zombie', first.id],
    servingsByRecipeId: { [second.id]: 35, 'tiki:zombie': 4 },
  };

  it("keeps the order, hides a sibling app's recipe and defaults to the recipe's servings", () => {
    expect(getMenuItems(list)).toEqual([
      { recipe: second, servings: 35 },
      { recipe: first, servings: first.servings },
    ]);
  });

  it('totals only the visible recipes', () => {
    expect(getTotalServings(getMenuItems(list))).toBe(35 + first.servings);
  });
});

describe('buildTimeline', () => {
  function buildItem(...steps: [text: string, leadTimeHours: number, optional?: boolean][]) {
    const preparationSteps = steps.map(([text, leadTimeHours, optional = false]) => ({
      text,
      leadTimeHours,
      optional,
    }));
    return { recipe: buildRecipe({ preparationSteps }), servings: 10 };
  }

  it('groups steps by lead time, longest first', () => {
    const timeline = buildTimeline([
      buildItem(['Chill.', 2]),
      buildItem(['Steep.', 24], ['Peel.', 2]),
    ]);
    expect(timeline).toMatchObject([
      { leadTimeHours: 24, steps: [{ text: 'Steep.' }] },
      { leadTimeHours: 2, steps: [{ text: 'Chill.' }, { text: 'Peel.' }] },
    ]);
  });

  it('merges identical steps into one that is required when either is', () => {
    const items = [buildItem(['Freeze.', 24]), buildItem(['Freeze.', 24, true])];
    expect(buildTimeline(items)[0]?.steps).toEqual([
      { text: 'Freeze.', isOptional: false, recipes: items.map(({ recipe }) => recipe) },
    ]);
  });
});
