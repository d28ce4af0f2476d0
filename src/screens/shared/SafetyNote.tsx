import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Recipe } from '../../catalog/types';
import { Callout } from '../../components/Callout';

export function SafetyNote({ recipe }: { recipe: Recipe }): ReactElement | null {
  const { t } = useTranslation();
  if (recipe.safetyNote === undefined) return null;
  return (
    <Callout
      icon="warning-outline"
      tone="danger"
      title={t('recipes.detail.safety')}
      message={recipe.safetyNote}
    />
  );
}
