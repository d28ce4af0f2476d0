import { useScrollToTop } from '@react-navigation/native';
import { useDeferredValue, useEffect, useMemo, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View, type ListRenderItemInfo } from 'react-native';
import { recipes } from '../../catalog';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { keyboardScrollProps, Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import { SectionLabel } from '../../components/Section';
import { isSameLocalDay, MS_PER_MINUTE } from '../../domain/dates';
import { DEFAULT_JOURNAL_FILTER, filterJournalItems, type JournalItem } from '../../domain/journal';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useActions, useAppState } from '../../hooks/useAppStore';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { formatDay } from '../../i18n/formatDates';
import { spacing } from '../../theme/metrics';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { JournalEntryCard } from '../shared/JournalEntryCard';
import { JournalFilters } from './JournalFilters';

export function JournalScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const { tabBarClearance } = useScreenLayout();
  const { changeJournalFilter } = useActions();
  const allItems = useAppState((state) => state.journalItems);
  // The field or chip responds first, and the rows follow in a background render.
  const filter = useDeferredValue(useAppState((state) => state.journalFilter));
  const madeCount = useAppState((state) => state.madeRecipeIds.size);
  const currentTime = useCurrentTime(MS_PER_MINUTE);
  const items = useMemo(() => filterJournalItems(allItems, filter), [allItems, filter]);
  const listRef = useRef<FlatList<JournalItem>>(null);
  const hasEntries = allItems.length > 0;

  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }, [filter]);

  // A row compares its day with the previous row's, so only the mounted rows compute dates.
  function renderRow({ item, index }: ListRenderItemInfo<JournalItem>): ReactElement {
    const previousItem = items[index - 1];
    const isFirstOfDay = !previousItem || !isSameLocalDay(previousItem.time, item.time);
    return (
      <View style={styles.row}>
        {isFirstOfDay && <SectionLabel text={formatDay(t, item.time, currentTime)} />}
        <JournalEntryCard item={item} />
      </View>
    );
  }

  const emptyState = hasEntries ? (
    <EmptyState
      scene="search"
      title={t('journal.noResults.title')}
      actionLabel={t('journal.noResults.action')}
      onAction={() => changeJournalFilter(DEFAULT_JOURNAL_FILTER)}
    />
  ) : (
    <EmptyState
      scene="journal"
      title={t('journal.empty.title')}
      message={t('journal.empty.message')}
      actionLabel={t('journal.empty.action')}
      onAction={() => navigation.navigate('Tabs', { screen: 'Recipes' })}
    />
  );

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Journal')}
        summary={t('journal.madeSummary', { count: madeCount, total: recipes.length })}
      >
        {hasEntries && <JournalFilters />}
      </TabHeader>
      <FlatList
        {...keyboardScrollProps}
        ref={listRef}
        testID="journal-list"
        data={items}
        keyExtractor={(item) => item.entry.id}
        renderItem={renderRow}
        windowSize={5}
        ListEmptyComponent={emptyState}
        contentContainerStyle={[
          layoutStyles.content,
          layoutStyles.grow,
          { paddingBottom: tabBarClearance },
        ]}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { marginBottom: spacing.cardGap } });
