import { memo, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Recipe } from '../../catalog/types';
import { AppButton } from '../../components/AppButton';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { playLightHaptic } from '../../components/haptics';
import { Icon, type IconName } from '../../components/Icon';
import { layoutStyles } from '../../components/layoutStyles';
import { TitledSection } from '../../components/Section';
import { DEFAULT_JOURNAL_FILTER, getRecipeJournal } from '../../domain/journal';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { formatShortDate } from '../../i18n/formatDates';
import type { Tone } from '../../theme/colors';
import { radii } from '../../theme/metrics';
import { JournalEntryCard } from '../shared/JournalEntryCard';

const MAX_ENTRY_COUNT = 5;

const RATINGS = [
  { kind: 'like', icon: 'thumbs-up', tone: 'success' },
  { kind: 'dislike', icon: 'thumbs-down', tone: 'danger' },
] as const;

export const RecipeJournalSection = memo(function RecipeJournalSection({
  recipe: { id: recipeId },
}: {
  recipe: Recipe;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { createEntry, changeJournalFilter } = useActions();
  const journalItems = useAppState((state) => state.journalItems);
  const { items, countsByKind, lastMadeTime } = useMemo(
    () => getRecipeJournal(journalItems, recipeId),
    [journalItems, recipeId],
  );

  function openJournal(): void {
    changeJournalFilter({ ...DEFAULT_JOURNAL_FILTER, recipeId });
    navigation.popTo('Tabs', { screen: 'Journal' });
  }

  return (
    <TitledSection title={t('journal.yourJournal')}>
      <View style={layoutStyles.wrappingRow}>
        {RATINGS.map(({ kind, icon, tone }) => {
          const count = countsByKind[kind];
          return (
            <JournalButton
              key={kind}
              icon={count > 0 ? icon : `${icon}-outline`}
              tone={count > 0 ? tone : 'neutral'}
              text={String(count)}
              label={t(`journal.ratingButtons.${kind}`, { count })}
              onPress={() => {
                playLightHaptic();
                void createEntry(recipeId, kind);
              }}
            />
          );
        })}
        <JournalButton
          icon="chatbubble-outline"
          text={t('journal.kinds.comment')}
          label={t('journal.addComment')}
          onPress={() => navigation.navigate('EntryForm', { recipeId, kind: 'comment' })}
        />
      </View>
      <AppText variant="metadata" tone="neutral">
        {lastMadeTime === undefined
          ? t('journal.neverMade')
          : t('journal.lastMade', {
              count: countsByKind.made,
              date: formatShortDate(lastMadeTime),
            })}
      </AppText>
      {items.slice(0, MAX_ENTRY_COUNT).map((item) => (
        <JournalEntryCard key={item.entry.id} item={item} isOnRecipe />
      ))}
      {items.length > MAX_ENTRY_COUNT && (
        <AppButton
          isSmall
          variant="text"
          label={t('journal.seeAll', { count: items.length })}
          onPress={openJournal}
        />
      )}
    </TitledSection>
  );
});

interface JournalButtonProps {
  icon: IconName;
  tone?: Tone;
  text: string;
  label: string;
  onPress: () => void;
}

function JournalButton({ icon, tone, text, label, onPress }: JournalButtonProps): ReactElement {
  const cardStyles = useCardStyles();
  return (
    <AppPressable
      aria-label={label}
      onPress={onPress}
      style={[cardStyles.surface, layoutStyles.buttonRow, styles.button]}
    >
      <Icon name={icon} tone={tone} />
      <AppText variant="subheading" tone={tone}>
        {text}
      </AppText>
    </AppPressable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: 12,
    borderRadius: radii.pill,
  },
});
