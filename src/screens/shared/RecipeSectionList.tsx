import type { ReactElement, Ref } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import type { Recipe } from '../../catalog/types';
import { layoutStyles } from '../../components/layoutStyles';
import { keyboardScrollProps } from '../../components/Screen';
import { SectionLabel } from '../../components/Section';
import { spacing } from '../../theme/metrics';
import { RecipeCard, type RecipeCardDetail } from './RecipeCard';

export interface RecipeSection {
  label: string;
  recipes: readonly Recipe[];
}

export interface RecipeGridRow {
  /** Set on the first row of a section. */
  label: string | undefined;
  recipes: readonly Recipe[];
}

interface RecipeSectionListProps {
  sections: readonly RecipeSection[];
  /** With 1, recipes are rows in a column of limited width; with more, a full-width grid. */
  columnCount: number;
  bottomClearance: number;
  detail?: RecipeCardDetail;
  header?: ReactElement;
  emptyState?: ReactElement;
  ref?: Ref<FlatList<RecipeGridRow>>;
}

function buildGridRows({ label, recipes }: RecipeSection, columnCount: number): RecipeGridRow[] {
  return Array.from({ length: Math.ceil(recipes.length / columnCount) }, (_, rowIndex) => ({
    label: rowIndex === 0 ? label : undefined,
    recipes: recipes.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  }));
}

export function RecipeSectionList({
  sections,
  columnCount,
  bottomClearance,
  detail,
  header,
  emptyState,
  ref,
}: RecipeSectionListProps): ReactElement {
  const isGrid = columnCount > 1;

  function renderRow({ item }: { item: RecipeGridRow }): ReactElement {
    return (
      <View>
        {item.label !== undefined && <SectionLabel text={item.label} />}
        <View style={styles.row}>
          {Array.from({ length: columnCount }, (_, columnIndex) => {
            const recipe = item.recipes[columnIndex];
            return (
              <View key={recipe?.id ?? columnIndex} style={layoutStyles.fill}>
                {recipe && <RecipeCard recipe={recipe} detail={detail} isTile={isGrid} />}
              </View>
            );
          })}
        </View>
      </View>
    );
  }

  return (
    <FlatList
      {...keyboardScrollProps}
      ref={ref}
      testID="recipe-list"
      data={sections.flatMap((section) => buildGridRows(section, columnCount))}
      keyExtractor={(row) => row.recipes[0]?.id ?? ''}
      renderItem={renderRow}
      initialNumToRender={isGrid ? 4 : 8}
      windowSize={5}
      ListHeaderComponent={header}
      ListEmptyComponent={emptyState}
      contentContainerStyle={[
        isGrid ? layoutStyles.fullWidthContent : layoutStyles.content,
        layoutStyles.grow,
        { paddingBottom: bottomClearance },
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.cardGap, marginBottom: spacing.cardGap },
});
