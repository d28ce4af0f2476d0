import { buildInventory, buildLine, buildRecipe } from '../../test/builders/catalogFixtures';
import { buildShoppingList } from '../domain/shoppingList';
import { i18n } from '../i18n';
import { buildRecipeText, buildShoppingListText } from './sharedText';

const recipe = buildRecipe({
  lines: [
    buildLine(300, 'ml', 'vodka'),
    buildLine(700, 'ml', 'milk', { note: 'Scalded' }),
    buildLine(1, 'piece', 'lemon', { optional: true }),
  ],
  steps: ['Stir.', 'Strain.'],
  preparationSteps: [{ text: 'Freeze a block of ice.', leadTimeHours: 24, optional: true }],
  safetyNote: 'Mind the hot milk.',
});

describe('buildRecipeText', () => {
  it('holds everything needed to make the scaled recipe', () => {
    expect(buildRecipeText(i18n.t, { recipe, servings: 20, unitSystem: 'metric' })).toBe(
      `Test Punch (19th century · 1862)
Serves 20 · 2 L · Served cold
About 12% ABV · 1.2 units a serving
Contains milk

INGREDIENTS
• Vodka: 600 ml
• Milk: 1400 ml (Scalded · 1.4 L)
• Lemons: 2 (Optional)

GET AHEAD
• The day before · Optional: Freeze a block of ice.

TAKE CARE
Mind the hot milk.

METHOD
1. Stir.
2. Strain.

Source: A Book
From Jorum. Please drink responsibly.`,
    );
  });
});

describe('buildShoppingListText', () => {
  it('splits the rows by ownership and keeps the title as typed', () => {
    const items = [{ recipe, servings: 10 }];
    const shoppingList = buildShoppingList(items, buildInventory('milk'));
    const title = '<b>& {{title}} $t(documents.toBuy) $&';
    expect(buildShoppingListText(i18n.t, { title, items, shoppingList, unitSystem: 'us' })).toBe(
      `Shopping list: ${title}
1 recipe · 10 servings

TO BUY
☐ Vodka: 1 bottle (10¼ oz)
☐ Lemon: 1 (Optional)

YOU HAVE THESE: CHECK YOU HAVE ENOUGH
✓ Milk: 23¾ oz`,
    );
  });
});
