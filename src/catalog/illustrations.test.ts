import { readdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { COLD_EFFECTS, getIllustrationFileName, HOT_EFFECTS } from './illustrationTypes';
import { recipes } from '.';

const IMAGE_DIRECTORY = path.join(__dirname, '../../assets/illustrations');
const MAXIMUM_TOTAL_BYTES = 1_500_000;
const fileNames = recipes.map(({ id }) => getIllustrationFileName(id));

describe.each(recipes)('the illustration of $id', ({ id, illustration, temperature }) => {
  it('is an opaque 1200 by 800 WebP file', async () => {
    const metadata = await sharp(
      path.join(IMAGE_DIRECTORY, getIllustrationFileName(id)),
    ).metadata();

    expect(metadata).toMatchObject({ format: 'webp', width: 1200, height: 800, hasAlpha: false });
  });

  it('shows steam or flame only when the punch is hot', () => {
    expect(temperature === 'hot' ? HOT_EFFECTS : COLD_EFFECTS).toContain(illustration.effect);
  });
});

describe('the illustration set', () => {
  it.each(['vessel', 'backdropColor', 'backdropMotif'] as const)(
    'never repeats a %s in adjacent recipes',
    (field) => {
      const repeatingIds = recipes
        .filter(
          ({ illustration }, index) =>
            illustration[field] === recipes[index - 1]?.illustration[field],
        )
        .map(({ id }) => id);

      expect(repeatingIds).toEqual([]);
    },
  );

  it('uses each combination of vessel and backdrop color once', () => {
    const combinations = recipes.map(
      ({ illustration }) => `${illustration.vessel} ${illustration.backdropColor}`,
    );

    expect(combinations).toEqual([...new Set(combinations)]);
  });

  it('has no image without a recipe', () => {
    expect(
      readdirSync(IMAGE_DIRECTORY)
        .filter((name) => name.endsWith('.webp'))
        .sort(),
    ).toEqual([...fileNames].sort());
  });

  it('maps each recipe id to its image in the generated index', () => {
    const source = readFileSync(path.join(IMAGE_DIRECTORY, 'index.ts'), 'utf8');
    const entries = [...source.matchAll(/'(.+)': require\('\.\/(.+)'\)/g)].map(
      ([, id, fileName]) => [id, fileName],
    );

    expect(entries).toEqual(recipes.map(({ id }) => [id, getIllustrationFileName(id)]));
  });

  it('totals at most 1.5 MB', () => {
    const totalBytes = fileNames.reduce(
      (sum, name) => sum + statSync(path.join(IMAGE_DIRECTORY, name)).size,
      0,
    );

    expect(totalBytes).toBeLessThanOrEqual(MAXIMUM_TOTAL_BYTES);
  });
});
