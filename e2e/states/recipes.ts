import { openRecipe } from '../support/flows';
import { scrollToTop } from '../support/gestures';
import type { Scenario } from './scenario';

export const recipeScenarios: Scenario[] = [
  {
    name: 'first run',
    launchOptions: { isFirstRun: true, records: [] },
    states: [
      { name: 'welcome', text: 'Please drink responsibly' },
      {
        name: 'recipes-first-run',
        text: '64 punches',
        enter: (device) => device.pressButtons('Continue'),
      },
      {
        name: 'can-make-empty',
        text: 'Tick ingredients in',
        enter: (device) => device.selectTab('Can Make'),
      },
      {
        name: 'inventory-empty',
        text: '0 ticked',
        enter: (device) => device.selectTab('Inventory'),
      },
      { name: 'lists-empty', text: 'No lists yet', enter: (device) => device.selectTab('Lists') },
      {
        name: 'journal-empty',
        text: 'Your journal is empty',
        enter: (device) => device.selectTab('Journal'),
      },
    ],
  },
  {
    name: 'recipes',
    states: [
      { name: 'recipes', text: '64 punches' },
      {
        name: 'recipes-search',
        text: 'Best matches',
        enter: (device) => device.fillSearch('milk'),
      },
      {
        name: 'recipes-no-results',
        text: 'No punches match',
        enter: (device) => device.fillSearch('zzz'),
      },
      {
        name: 'filters',
        text: 'Sort by',
        async enter(device) {
          await device.pressButtons('Show all recipes', 'Filters');
          await device.toggleCheckboxes('18th', '19th');
        },
      },
      {
        name: 'filters-end',
        text: 'Allergens to avoid',
        async enter(device) {
          await device.selectRadio('Missing');
          await device.toggleCheckboxes('Egg');
          await scrollToTop(device.getHeading('Allergens to avoid'));
        },
      },
      {
        name: 'recipes-filtered',
        text: 'Fewest missing first',
        enter: (device) => device.pressButtons(/^Show \d+ recipes/),
      },
    ],
  },
  {
    name: 'recipe detail',
    states: [
      {
        name: 'recipe',
        text: 'in the bowl',
        enter: (device) => openRecipe(device, 'Fish-House Punch'),
      },
      {
        name: 'recipe-ingredients',
        text: 'Serves 24',
        enter: (device) => scrollToTop(device.getHeading('Ingredients')),
      },
      {
        name: 'recipe-method',
        text: /^Method$/,
        enter: (device) => scrollToTop(device.getHeading('Method')),
      },
      {
        name: 'recipe-original',
        text: 'Adapted for today',
        async enter(device) {
          await device.pressButtons('The original');
          await scrollToTop(device.getButton('The original'));
        },
      },
      {
        name: 'recipe-journal',
        text: 'Made once',
        enter: (device) => scrollToTop(device.getHeading('Your journal')),
      },
      {
        name: 'recipe-list-picker',
        text: 'New list',
        enter: (device) => device.pressButtons('Add to a list'),
      },
      {
        name: 'recipe-tools',
        text: 'Send the recipe as text',
        enter: (device) => device.pressButtons('Done', 'Make, shop or share'),
      },
      {
        name: 'step-by-step',
        text: /^2 of \d+$/,
        async enter(device) {
          await device.pressButtons('Step by step');
          await device.page.getByRole('checkbox').nth(0).click();
          await device.page.getByRole('checkbox').nth(1).click();
        },
      },
      {
        name: 'step-by-step-method',
        text: /^Method$/,
        enter: (device) => scrollToTop(device.getHeading('Method')),
      },
    ],
  },
  {
    name: 'scaling',
    launchOptions: { storage: { 'jorum/settings/v1/units': 'metric' } },
    states: [
      {
        name: 'recipe-allergens',
        text: 'Contains milk',
        enter: (device) => openRecipe(device, 'Mary Rockett’s Milk Punch'),
      },
      {
        name: 'recipe-safety-note',
        text: 'Take care',
        enter: (device) => scrollToTop(device.getHeading('Method')),
      },
      {
        name: 'scale-servings',
        text: 'One serving is',
        enter: (device) => device.pressButtons(/^Serves/),
      },
      {
        name: 'scale-bowl',
        text: 'That makes',
        async enter(device) {
          await device.selectRadio('Bowl');
          await device.fillField('Bowl size in liters', '6');
        },
      },
      {
        name: 'scale-error',
        text: 'Plan it as two batches',
        async enter(device) {
          await device.selectRadio('Guests');
          await device.fillField('Guests', '400');
        },
      },
      {
        name: 'scale-guests',
        text: 'Make 500 servings',
        enter: (device) => device.fillField('Guests', '250'),
      },
      {
        name: 'recipe-largest-scale',
        text: 'Scaled from',
        async enter(device) {
          await device.pressButtons('Make 500 servings');
          await scrollToTop(device.getHeading('Ingredients'));
        },
      },
      {
        name: 'shopping-list-done',
        text: 'Nothing to buy',
        async enter(device) {
          await device.pressButtons('Make, shop or share', 'Shopping list');
          await device.toggleCheckboxes('Whole milk');
        },
      },
    ],
  },
];
