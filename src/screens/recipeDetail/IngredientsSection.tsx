import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { RowGroup } from '../../components/Card';
import { layoutStyles } from '../../components/layoutStyles';
import { TitledSection } from '../../components/Section';
import { Stepper } from '../../components/Stepper';
import type { MenuItem } from '../../domain/menu';
import { MAX_SERVINGS } from '../../domain/recordSchema';
import { getScaleFactor, MIN_SERVINGS } from '../../domain/scaling';
import { ScaleSheet } from '../shared/ScaleSheet';
import { IngredientLine } from './IngredientLine';

interface IngredientsSectionProps extends MenuItem {
  onChangeServings: (servings: number) => void;
}

export function IngredientsSection({
  recipe,
  servings,
  onChangeServings,
}: IngredientsSectionProps): ReactElement {
  const { t } = useTranslation();
  const [isScaleSheetOpen, setIsScaleSheetOpen] = useState(false);

  return (
    <TitledSection
      title={t('recipes.detail.ingredients')}
      accessory={
        <Stepper
          label={t('recipes.scale.inlineServings')}
          value={servings}
          valueText={t('recipes.serves', { count: servings })}
          min={MIN_SERVINGS}
          max={MAX_SERVINGS}
          onChange={onChangeServings}
          onPressValue={() => setIsScaleSheetOpen(true)}
        />
      }
    >
      {servings !== recipe.servings && (
        <View style={layoutStyles.row}>
          <AppText variant="metadata" tone="warning" style={layoutStyles.fill}>
            {t('recipes.scale.scaledFrom', { count: recipe.servings })}
          </AppText>
          <AppButton
            isSmall
            variant="text"
            label={t('recipes.scale.reset')}
            onPress={() => onChangeServings(recipe.servings)}
          />
        </View>
      )}
      <RowGroup>
        {recipe.lines.map((line, index) => (
          <IngredientLine key={index} line={line} scaleFactor={getScaleFactor(recipe, servings)} />
        ))}
      </RowGroup>
      {isScaleSheetOpen && (
        <ScaleSheet
          recipe={recipe}
          servings={servings}
          onApply={onChangeServings}
          onDismiss={() => setIsScaleSheetOpen(false)}
        />
      )}
    </TitledSection>
  );
}
