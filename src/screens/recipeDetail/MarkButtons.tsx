import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { playLightHaptic } from '../../components/haptics';
import { RoundButton } from '../../components/RoundButton';
import { useActions, useAppState } from '../../hooks/useAppStore';

export function MarkButtons({ recipeId }: { recipeId: string }): ReactElement {
  const { t } = useTranslation();
  const { toggleMark } = useActions();
  const isFlagged = useAppState((state) => state.flaggedRecipeIds.has(recipeId));
  const isFavorite = useAppState((state) => state.favoriteRecipeIds.has(recipeId));

  function handleToggle(mark: 'flagged' | 'favorite'): void {
    playLightHaptic();
    void toggleMark(recipeId, mark);
  }

  return (
    <>
      <RoundButton
        icon={isFlagged ? 'flag' : 'flag-outline'}
        tone={isFlagged ? 'warning' : undefined}
        label={t(isFlagged ? 'recipes.detail.unflag' : 'recipes.detail.flag')}
        onPress={() => handleToggle('flagged')}
      />
      <RoundButton
        icon={isFavorite ? 'heart' : 'heart-outline'}
        tone={isFavorite ? 'primary' : undefined}
        label={t(isFavorite ? 'recipes.detail.unfavorite' : 'recipes.detail.favorite')}
        onPress={() => handleToggle('favorite')}
      />
    </>
  );
}
