import { buildBibliography } from './bibliography';
import { recipes } from '.';

const bibliography = buildBibliography();

test('lists each recipe under exactly one work, the one that it cites', () => {
  for (const { name, citation } of recipes) {
    const works = bibliography.filter(({ recipeNames }) => recipeNames.includes(name));
    expect(works).toMatchObject([{ author: citation.author, title: citation.title }]);
  }
});

test('lists each work once', () => {
  const works = bibliography.map(({ author, title, year }) => `${author}|${title}|${year}`);
  expect(new Set(works).size).toBe(works.length);
});

test('is ordered by year, with undated works last', () => {
  const years = bibliography.map(({ year }) => year ?? Number.MAX_VALUE);
  expect(years).toEqual([...years].sort((first, second) => first - second));
});
