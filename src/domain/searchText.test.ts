import { createTextMatcher, normalizeSearchText } from './searchText';

function matchesText(query: string, text: string) {
  return createTextMatcher(query)(normalizeSearchText(text));
}

describe('createTextMatcher', () => {
  it.each([
    ['', 'anything'],
    ['SUGAR less', 'A little less sugar'],
    ['creme', 'Crème fraîche'],
    ['crème', 'cre\u0300me'],
    ['dont', 'Don’t boil it'],
    ['süss', 'Zu süß'],
    ['istanbul', 'İSTANBUL'],
    ['ПУНШ', 'Отличный пунш'],
    ['κρασι', 'Κρασί'],
    ['レモン', '次回はﾚﾓﾝを増やす'],
    ['ليمون', 'لَيْمُون'],
    ['नींबू', 'नींबू कम'],
    ['❤', 'We ❤️ it'],
    ['(', 'Good (but sweet)'],
  ])('finds %j in %j', (query, text) => {
    expect(matchesText(query, text)).toBe(true);
  });

  it.each([
    ['lemon lime', 'lemon only'],
    ['.*', 'anything'],
    ['\\', 'anything'],
    ['कम', 'काम'],
  ])('does not find %j in %j', (query, text) => {
    expect(matchesText(query, text)).toBe(false);
  });
});
