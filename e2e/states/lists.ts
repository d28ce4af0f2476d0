import { buildRecipeList } from '../../test/builders/records';
import { scrollToTop, swipeLeft } from '../support/gestures';
import { DEMO_RECORDS, type Scenario } from './scenario';

const LONGEST_NAME = 'The great midsummer regatta supper, served at the boathouses';

const longestList = buildRecipeList({
  name: LONGEST_NAME,
  recipeIds: [
    'punch:broadlands-temperance-punch',
    'punch:woolleys-claret-punch',
    'punch:feuerzangenbowle',
    'sibling:negroni',
  ],
  servingsByRecipeId: { 'punch:broadlands-temperance-punch': 500 },
});

export const listScenarios: Scenario[] = [
  {
    name: 'lists',
    states: [
      { name: 'lists', text: 'Winter menu', enter: (device) => device.selectTab('Lists') },
      {
        name: 'lists-swipe',
        text: 'Winter menu',
        enter: (device) => swipeLeft(device.getButton('Winter menu')),
      },
      { name: 'list-new', text: 'New list', enter: (device) => device.pressButtons('Create') },
      {
        name: 'list-name-error',
        text: 'Give the list a name',
        enter: (device) => device.getField('List name').press('Enter'),
      },
      {
        name: 'list-empty',
        text: 'Nothing on the menu yet',
        async enter(device) {
          await device.fillField('List name', 'Harvest supper');
          await device.getField('List name').press('Enter');
          await device.pressButtons('Harvest supper');
        },
      },
      {
        name: 'list-add-recipes',
        text: 'Surat Palepuntz',
        async enter(device) {
          await device.pressButtons('Add recipes');
          await device.toggleCheckboxes('Surat Palepuntz');
        },
      },
      {
        name: 'list-add-recipes-no-results',
        text: 'No punches match',
        enter: (device) => device.fillSearch('zzz'),
      },
    ],
  },
  {
    name: 'list detail',
    states: [
      {
        name: 'list',
        text: '60 servings',
        async enter(device) {
          await device.selectTab('Lists');
          await device.pressButtons('Winter menu');
        },
      },
      {
        name: 'list-timeline',
        text: 'Get ahead',
        enter: (device) => scrollToTop(device.getHeading('Get ahead')),
      },
      {
        name: 'list-guest-count',
        text: 'servings of each',
        async enter(device) {
          await device.pressButtons('Guest count');
          await device.fillField('Guests', '35');
        },
      },
      {
        name: 'list-share',
        text: 'A PDF for your guests',
        enter: (device) => device.pressButtons('Close', 'Share or print'),
      },
      {
        name: 'shopping-list',
        text: 'To buy',
        enter: (device) => device.pressButtons('Close', 'Shopping list'),
      },
      {
        name: 'list-recipe-menu',
        text: 'Move up',
        enter: (device) => device.pressButtons('Back', 'Options for Oxford Bishop'),
      },
      {
        name: 'list-removed-toast',
        text: 'Removed Oxford Bishop',
        enter: (device) => device.pressButtons('Remove from list'),
      },
      {
        name: 'list-delete',
        text: 'The recipes themselves stay',
        enter: (device) => device.pressButtons('Options for Winter menu', 'Delete list'),
      },
    ],
  },
  {
    name: 'longest list name',
    launchOptions: { records: [...DEMO_RECORDS, longestList] },
    states: [
      { name: 'lists-longest', text: LONGEST_NAME, enter: (device) => device.selectTab('Lists') },
      {
        name: 'list-longest',
        text: 'Serves 500',
        enter: (device) => device.pressButtons(LONGEST_NAME),
      },
      {
        name: 'shopping-list-longest',
        text: 'To buy',
        enter: (device) => device.pressButtons('Shopping list'),
      },
      {
        name: 'list-menu-longest',
        text: 'Delete list',
        enter: (device) => device.pressButtons('Back', `Options for ${LONGEST_NAME}`),
      },
      {
        name: 'list-delete-longest',
        text: 'This list also holds 1 recipe',
        enter: (device) => device.pressButtons('Delete list'),
      },
      {
        name: 'list-rename-too-long',
        text: 'Keep the name to 60',
        async enter(device) {
          await device.pressButtons('Cancel', `Options for ${LONGEST_NAME}`, 'Rename');
          await device.fillField('List name', `${LONGEST_NAME}!`);
          await device.pressButtons('Save');
        },
      },
    ],
  },
];
