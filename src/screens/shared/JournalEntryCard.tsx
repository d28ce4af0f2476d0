import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ActionSheet } from '../../components/ActionSheet';
import { AppPressable } from '../../components/AppPressable';
import { AppText } from '../../components/AppText';
import { useCardStyles } from '../../components/Card';
import { IconBadge } from '../../components/IconBadge';
import { layoutStyles } from '../../components/layoutStyles';
import { isEditableEntry, type JournalItem } from '../../domain/journal';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useDeleteEntry } from '../../hooks/useDeleteEntry';
import { formatShortDate, formatTimeOfDay } from '../../i18n/formatDates';
import { joinDetails } from '../../i18n/joinText';
import { JournalPhoto } from './JournalPhoto';

const MAX_PREVIEW_LINES = 6;

const BADGES_BY_KIND = {
  made: { icon: 'wine', tone: 'primary' },
  comment: { icon: 'chatbubble', tone: 'warning' },
  like: { icon: 'thumbs-up', tone: 'success' },
  dislike: { icon: 'thumbs-down', tone: 'danger' },
} as const;

interface JournalEntryCardProps {
  item: JournalItem;
  /** On Recipe Detail the card leaves out the recipe and gives the date in place of the time. */
  isOnRecipe?: boolean;
}

export const JournalEntryCard = memo(function JournalEntryCard({
  item: { entry, recipe, time },
  isOnRecipe = false,
}: JournalEntryCardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const cardStyles = useCardStyles();
  const deleteEntry = useDeleteEntry();
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  const kindLabel = t(`journal.kinds.${entry.kind}`);
  const title = isOnRecipe ? kindLabel : recipe.name;
  const details = joinDetails(
    isOnRecipe ? formatShortDate(time) : kindLabel,
    // The user picked only the day of an entry that is dated back.
    !isOnRecipe && !entry.occurredAt && formatTimeOfDay(time),
    entry.servings && t('journal.served', { count: entry.servings }),
  );
  const openRecipeAction = {
    icon: 'book-outline',
    label: t('journal.openRecipe'),
    onPress: () => navigation.navigate('RecipeDetail', { recipeId: recipe.id }),
  } as const;

  function openEntry(): void {
    if (isEditableEntry(entry)) navigation.navigate('EntryForm', { entry });
    else setIsMenuOpen(true);
  }

  return (
    <>
      <View style={cardStyles.surface}>
        <AppPressable
          aria-label={[title, details, entry.text].filter(Boolean).join(', ')}
          onPress={openEntry}
          style={[layoutStyles.topAlignedRow, styles.content]}
        >
          <IconBadge {...BADGES_BY_KIND[entry.kind]} />
          <View style={layoutStyles.fill}>
            <AppText variant="subheading">{title}</AppText>
            <AppText variant="metadata" tone="neutral">
              {details}
            </AppText>
            {entry.text ? (
              <AppText numberOfLines={MAX_PREVIEW_LINES} style={styles.text}>
                {entry.text}
              </AppText>
            ) : null}
          </View>
        </AppPressable>
        {entry.photoId ? (
          <View style={styles.photo}>
            <JournalPhoto photoId={entry.photoId} />
          </View>
        ) : null}
      </View>
      {isMenuOpen && (
        <ActionSheet
          title={joinDetails(kindLabel, recipe.name)}
          actions={[
            ...(isOnRecipe ? [] : [openRecipeAction]),
            {
              icon: 'trash-outline',
              label: t('common.delete'),
              tone: 'danger',
              onPress: () => deleteEntry(entry),
            },
          ]}
          onDismiss={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
});

const styles = StyleSheet.create({
  content: { padding: 14 },
  text: { marginTop: 6 },
  photo: { paddingLeft: 64, paddingRight: 14, paddingBottom: 14 },
});
