import { i18n } from '.';

// Hermes lacks Intl.PluralRules. Each test file has its own globals, and i18next reads this one
// when it first resolves a plural.
Reflect.deleteProperty(Intl, 'PluralRules');

test.each([
  [0, 'No recipes yet'],
  [1, '1 recipe'],
  [2, '2 recipes'],
])('without Intl.PluralRules, a count of %i reads "%s"', (count, expected) => {
  expect(i18n.t('lists.recipeCount', { count })).toBe(expected);
});

test.each([
  [0, '0 standard drinks a serving'],
  [1, '1 standard drink a serving'],
  [1.5, '1.5 standard drinks a serving'],
])('without Intl.PluralRules or a zero form, a count of %d reads "%s"', (count, expected) => {
  expect(i18n.t('documents.drinks.us', { count })).toBe(expected);
});

test.each(['$t(common.appName)', '{{name}}', '$&', '<b>&'])(
  'a list named %s shows as typed',
  (name) => {
    expect(i18n.t('lists.options', { name })).toBe(`Options for ${name}`);
  },
);
