import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { recipes } from '../../catalog';
import { layoutStyles } from '../../components/layoutStyles';
import { Stepper } from '../../components/Stepper';
import { useActions, useAppState } from '../../hooks/useAppStore';

const CATALOG_MIN = Math.min(...recipes.map((recipe) => recipe.servings));
const CATALOG_MAX = Math.max(...recipes.map((recipe) => recipe.servings));
const SERVINGS_STEP = 2;

/** An end of the range that equals the catalog's limit excludes nothing, so it is inactive. */
export function ServingsRange(): ReactElement {
  const { t } = useTranslation();
  const { changeRecipeFilters } = useActions();
  const minServings = useAppState((state) => state.recipeFilters.minServings) ?? CATALOG_MIN;
  const maxServings = useAppState((state) => state.recipeFilters.maxServings) ?? CATALOG_MAX;
  return (
    <View style={[layoutStyles.wrappingRow, styles.range]}>
      <Stepper
        label={t('recipes.filters.minServings')}
        value={minServings}
        valueText={t('recipes.filters.from', { count: minServings })}
        min={CATALOG_MIN}
        max={maxServings}
        step={SERVINGS_STEP}
        onChange={(value) =>
          changeRecipeFilters({ minServings: value > CATALOG_MIN ? value : null })
        }
      />
      <Stepper
        label={t('recipes.filters.maxServings')}
        value={maxServings}
        valueText={t('recipes.filters.to', { count: maxServings })}
        min={minServings}
        max={CATALOG_MAX}
        step={SERVINGS_STEP}
        onChange={(value) =>
          changeRecipeFilters({ maxServings: value < CATALOG_MAX ? value : null })
        }
      />
    </View>
  );
}

const styles = StyleSheet.create({ range: { justifyContent: 'space-between' } });
