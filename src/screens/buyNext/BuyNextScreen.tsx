import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getInlineIngredientName } from '../../catalog';
import type { Ingredient } from '../../catalog/types';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { ScreenTitle, StackHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { TitledSection } from '../../components/Section';
import { useActions } from '../../hooks/useAppStore';
import { usePurchaseAdvice } from '../../hooks/usePurchaseAdvice';
import type { ScreenProps } from '../../navigation/routes';
import { RecipeCard } from '../shared/RecipeCard';

export function BuyNextScreen({ navigation }: ScreenProps<'BuyNext'>): ReactElement {
  const { t } = useTranslation();
  const { setIngredientOwned, showToast } = useActions();
  const advice = usePurchaseAdvice();

  async function addToInventory(ingredient: Ingredient): Promise<void> {
    if (!(await setIngredientOwned(ingredient.id, true))) return;
    showToast({
      message: t('inventory.buyNext.added', { name: getInlineIngredientName(ingredient) }),
      tone: 'success',
      action: { label: t('common.undo'), onPress: () => setIngredientOwned(ingredient.id, false) },
    });
  }

  return (
    <Screen>
      <StackHeader />
      <ScreenScrollView>
        <ScreenTitle
          title={t('inventory.buyNext.title')}
          summary={t('inventory.buyNext.summary')}
        />
        {advice.kind === 'purchases' ? (
          advice.suggestions.map(({ ingredient, unlockedRecipes }) => (
            <TitledSection
              key={ingredient.id}
              title={ingredient.name}
              accessory={
                <AppButton
                  isSmall
                  variant="outlined"
                  icon="checkmark"
                  label={t('inventory.buyNext.bought')}
                  onPress={() => addToInventory(ingredient)}
                />
              }
            >
              <AppText variant="metadata" tone="warning">
                {t('inventory.buyNext.completes', { count: unlockedRecipes.length })}
              </AppText>
              {unlockedRecipes.map((recipe) => (
                <RecipeCard key={recipe.id} recipe={recipe} />
              ))}
            </TitledSection>
          ))
        ) : (
          <EmptyState
            scene="canMake"
            title={t(`inventory.buyNext.empty.${advice.kind}`)}
            actionLabel={t('inventory.buyNext.back')}
            onAction={() => navigation.goBack()}
          />
        )}
      </ScreenScrollView>
    </Screen>
  );
}
