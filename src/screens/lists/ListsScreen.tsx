import { useScrollToTop } from '@react-navigation/native';
import { useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AppButton } from '../../components/AppButton';
import { EmptyState } from '../../components/EmptyState';
import { layoutStyles } from '../../components/layoutStyles';
import { Screen } from '../../components/Screen';
import { TabHeader } from '../../components/ScreenHeader';
import type { RecipeList } from '../../domain/records';
import { useActions } from '../../hooks/useAppStore';
import { useVisibleLists } from '../../hooks/useVisibleLists';
import { spacing } from '../../theme/metrics';
import { useScreenLayout } from '../../theme/useScreenLayout';
import { ListNameDialog } from '../shared/ListNameDialog';
import { ListCard } from './ListCard';

export function ListsScreen(): ReactElement {
  const { t } = useTranslation();
  const { tabBarClearance } = useScreenLayout();
  const { createList } = useActions();
  const lists = useVisibleLists();
  const [isNamingList, setIsNamingList] = useState(false);
  const listRef = useRef<FlatList<RecipeList>>(null);
  useScrollToTop(listRef);

  return (
    <Screen>
      <TabHeader
        title={t('common.tabs.Lists')}
        accessory={
          lists.length > 0 && (
            <AppButton
              isSmall
              icon="add"
              label={t('lists.create')}
              onPress={() => setIsNamingList(true)}
            />
          )
        }
      />
      <FlatList
        ref={listRef}
        data={lists}
        renderItem={({ item }) => <ListCard list={item} />}
        ListEmptyComponent={
          <EmptyState
            scene="lists"
            title={t('lists.empty.title')}
            message={t('lists.empty.message')}
            actionLabel={t('lists.empty.action')}
            onAction={() => setIsNamingList(true)}
          />
        }
        contentContainerStyle={[
          layoutStyles.content,
          styles.content,
          { paddingBottom: tabBarClearance },
        ]}
      />
      {isNamingList && (
        <ListNameDialog onSave={createList} onDismiss={() => setIsNamingList(false)} />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.cardGap, paddingTop: spacing.cardGap },
});
