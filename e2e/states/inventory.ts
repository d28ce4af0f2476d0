import { ingredients } from '../../src/catalog';
import { buildInventoryItem } from '../../test/builders/records';
import { tickIngredients } from '../support/flows';
import type { Scenario } from './scenario';

export const inventoryScenarios: Scenario[] = [
  {
    name: 'inventory',
    states: [
      { name: 'can-make', text: 'Ready to make', enter: (device) => device.selectTab('Can Make') },
      {
        name: 'buy-next',
        text: 'The purchases that complete',
        enter: (device) => device.pressButtons(/^Buy .* next/),
      },
      {
        name: 'buy-next-toast',
        text: /^Added .* to your inventory/,
        enter: (device) => device.getButton('Bought').first().click(),
      },
      {
        name: 'inventory',
        text: 'Covered by',
        async enter(device) {
          await device.pressButtons('Back');
          await device.selectTab('Inventory');
        },
      },
      {
        name: 'inventory-no-results',
        text: 'No ingredients match',
        enter: (device) => device.fillSearch('zzz'),
      },
      {
        name: 'inventory-search',
        text: 'Covered by Jamaican rum',
        enter: (device) => device.fillSearch('rum'),
      },
      {
        name: 'inventory-covered',
        text: 'Already covered',
        enter: (device) => device.toggleCheckboxes('Aged rum'),
      },
      {
        name: 'ingredient',
        text: 'Also covers',
        enter: (device) => device.pressButtons('OK', 'About Jamaican rum'),
      },
    ],
  },
  {
    name: 'small inventory',
    launchOptions: { records: [buildInventoryItem({ ingredientId: 'ingredient:cloves' })] },
    states: [
      {
        name: 'can-make-none',
        text: 'Not quite a bowl yet',
        enter: (device) => device.selectTab('Can Make'),
      },
      {
        name: 'can-make-one-away',
        text: 'One ingredient away',
        async enter(device) {
          await tickIngredients(device, 'Sugar', 'Lemons');
          await device.selectTab('Can Make');
        },
      },
    ],
  },
  {
    name: 'full inventory',
    launchOptions: {
      records: ingredients
        .filter(({ id }) => id !== 'ingredient:genever')
        .map(({ id }) => buildInventoryItem({ ingredientId: id })),
    },
    states: [
      {
        name: 'buy-next-complete',
        text: 'You can make every recipe',
        async enter(device) {
          await device.selectTab('Can Make');
          await device.pressButtons(/^Buy .* next/, 'Bought');
        },
      },
    ],
  },
];
