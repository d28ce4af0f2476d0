import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../components/ActionSheet';
import { AppButton } from '../../components/AppButton';
import { layoutStyles } from '../../components/layoutStyles';
import { RoundButton } from '../../components/RoundButton';
import { ScreenFooter } from '../../components/Screen';
import { buildRecipeText } from '../../documents/sharedText';
import type { MenuItem } from '../../domain/menu';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useAppState } from '../../hooks/useAppStore';
import { useShare } from '../../hooks/useShare';
import { joinDetails } from '../../i18n/joinText';

interface RecipeFooterProps extends MenuItem {
  onAddToList: () => void;
}

export function RecipeFooter({ recipe, servings, onAddToList }: RecipeFooterProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const runShareTask = useShare();
  const unitSystem = useAppState((state) => state.settings.units);
  const isInList = useAppState(({ lists }) =>
    lists.some((list) => list.recipeIds.includes(recipe.id)),
  );
  const [isToolSheetOpen, setIsToolSheetOpen] = useState(false);
  const batch = { recipeId: recipe.id, servings };

  return (
    <ScreenFooter>
      <RoundButton
        icon={isInList ? 'albums' : 'albums-outline'}
        tone={isInList ? 'success' : undefined}
        label={t('lists.addToList')}
        onPress={onAddToList}
      />
      <RoundButton
        icon="ellipsis-horizontal"
        label={t('recipes.tools.open')}
        onPress={() => setIsToolSheetOpen(true)}
      />
      <AppButton
        label={t('journal.madeThis')}
        onPress={() => navigation.navigate('EntryForm', { ...batch, kind: 'made' })}
        style={layoutStyles.fill}
      />
      {isToolSheetOpen && (
        <ActionSheet
          title={joinDetails(recipe.name, t('recipes.inlineServes', { count: servings }))}
          onDismiss={() => setIsToolSheetOpen(false)}
          actions={[
            {
              icon: 'list-outline',
              label: t('recipes.tools.stepByStep'),
              description: t('recipes.tools.stepByStepDescription'),
              onPress: () => navigation.navigate('StepByStep', batch),
            },
            {
              icon: 'cart-outline',
              label: t('lists.shopping.title'),
              description: t('recipes.tools.shoppingDescription'),
              onPress: () => navigation.navigate('ShoppingList', batch),
            },
            {
              icon: 'share-outline',
              label: t('recipes.tools.share'),
              description: t('recipes.tools.shareDescription'),
              onPress: () =>
                runShareTask((sharing) =>
                  sharing.shareText(buildRecipeText(t, { recipe, servings, unitSystem })),
                ),
            },
          ]}
        />
      )}
    </ScreenFooter>
  );
}
