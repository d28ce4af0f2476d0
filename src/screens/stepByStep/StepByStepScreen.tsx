import { useKeepAwake } from 'expo-keep-awake';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getRecipe } from '../../catalog';
import { AppButton } from '../../components/AppButton';
import { AppText } from '../../components/AppText';
import { Card, RowGroup } from '../../components/Card';
import { CheckboxRow } from '../../components/CheckboxRow';
import { layoutStyles } from '../../components/layoutStyles';
import { Screen, ScreenFooter } from '../../components/Screen';
import { StackHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { formatRecipeLines } from '../../documents/documentLabels';
import { useAppState } from '../../hooks/useAppStore';
import type { ScreenProps } from '../../navigation/routes';
import { createStylesHook } from '../../theme/appTheme';
import { fontFamilies } from '../../theme/typography';
import { SafetyNote } from '../shared/SafetyNote';

export function StepByStepScreen({ route, navigation }: ScreenProps<'StepByStep'>): ReactElement {
  // This screen leads only back or, by replacement, to the entry form, so it is never covered.
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const { t } = useTranslation();
  const styles = useStyles();
  const { recipeId, servings } = route.params;
  const recipe = getRecipe(recipeId);
  const units = useAppState((state) => state.settings.units);
  const [doneKeys, setDoneKeys] = useState<ReadonlySet<string>>(new Set());
  const progress = { count: doneKeys.size, total: recipe.lines.length + recipe.steps.length };

  function toggleTask(key: string): void {
    const keys = new Set(doneKeys);
    if (!keys.delete(key)) keys.add(key);
    setDoneKeys(keys);
  }

  function renderTask(key: string, label: string, text: ReactNode, detail?: string): ReactElement {
    const isDone = doneKeys.has(key);
    return (
      <CheckboxRow key={key} label={label} isChecked={isDone} onPress={() => toggleTask(key)}>
        <View style={[styles.task, isDone && styles.doneTask]}>
          <AppText variant="bodyLarge">{text}</AppText>
          {detail !== undefined && (
            <AppText tone={isDone ? undefined : 'neutral'}>{detail}</AppText>
          )}
        </View>
      </CheckboxRow>
    );
  }

  function renderLead(text: string): ReactElement {
    return (
      <AppText variant="bodyLarge" style={styles.lead}>
        {text}
      </AppText>
    );
  }

  return (
    <Screen>
      <StackHeader title={recipe.name}>
        <AppText variant="metadata" tone="neutral">
          {t('recipes.stepByStep.progress', progress)}
        </AppText>
      </StackHeader>
      <View style={layoutStyles.content}>
        <View style={styles.progressTrack}>
          <View
            style={[styles.progressBar, { width: `${(100 * progress.count) / progress.total}%` }]}
          />
        </View>
      </View>
      <ScreenScrollView bottomClearance={0}>
        <Section label={t('recipes.stepByStep.ingredients', { count: servings })}>
          <RowGroup>
            {formatRecipeLines(t, { recipe, servings }, units).map(
              ({ amount, name, detail }, index) =>
                renderTask(
                  `line-${index}`,
                  [`${amount} ${name}`, detail].filter(Boolean).join(', '),
                  <>
                    {renderLead(amount)} {name}
                  </>,
                  detail,
                ),
            )}
          </RowGroup>
        </Section>
        <Section label={t('recipes.detail.method')}>
          <SafetyNote recipe={recipe} />
          <RowGroup>
            {recipe.steps.map((step, index) =>
              renderTask(
                `step-${index}`,
                step,
                <>
                  {renderLead(`${index + 1}.`)} {step}
                </>,
              ),
            )}
          </RowGroup>
        </Section>
        {recipe.garnish !== undefined && (
          <Section label={t('recipes.detail.garnish')}>
            <Card>
              <AppText variant="bodyLarge">{recipe.garnish}</AppText>
            </Card>
          </Section>
        )}
      </ScreenScrollView>
      <ScreenFooter>
        <AppButton
          label={t('journal.madeThis')}
          onPress={() => navigation.replace('EntryForm', { recipeId, servings, kind: 'made' })}
          style={layoutStyles.fill}
        />
      </ScreenFooter>
    </Screen>
  );
}

const useStyles = createStylesHook((colors) =>
  StyleSheet.create({
    progressTrack: {
      height: 4,
      overflow: 'hidden',
      borderRadius: 2,
      backgroundColor: colors.surfaceRaised,
    },
    progressBar: { height: 4, backgroundColor: colors.successForeground },
    task: { flex: 1, paddingVertical: 4 },
    doneTask: { opacity: 0.62 },
    lead: { fontFamily: fontFamilies.semiBold, fontSize: 23 },
  }),
);
