import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Allergen } from '../../catalog/types';
import { Tag } from '../../components/Chip';

export function AllergenTags({ allergens }: { allergens: readonly Allergen[] }): ReactElement[] {
  const { t } = useTranslation();
  return allergens.map((allergen) => (
    <Tag
      key={allergen}
      icon="alert-circle-outline"
      label={t('recipes.contains', { allergen: t(`recipes.allergens.${allergen}`).toLowerCase() })}
    />
  ));
}
