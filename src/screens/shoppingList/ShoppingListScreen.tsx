import { useDeferredValue, useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getRecipe } from '../../catalog';
import { Callout } from '../../components/Callout';
import { RowGroup } from '../../components/Card';
import { RoundButton } from '../../components/RoundButton';
import { Screen } from '../../components/Screen';
import { ScreenTitle, StackHeader } from '../../components/ScreenHeader';
import { ScreenScrollView } from '../../components/ScreenScrollView';
import { Section } from '../../components/Section';
import { buildShoppingListText } from '../../documents/sharedText';
import { getMenuItems, getTotalServings, type MenuItem } from '../../domain/menu';
import { buildShoppingList, type ShoppingRow } from '../../domain/shoppingList';
import { useAppState } from '../../hooks/useAppStore';
import { useShare } from '../../hooks/useShare';
import { formatShoppingRow } from '../../i18n/formatQuantities';
import { joinDetails } from '../../i18n/joinText';
import type { ScreenProps } from '../../navigation/routes';
import { MissingListScreen } from '../shared/MissingListScreen';
import { ShoppingListRow } from './ShoppingListRow';

/** Rows of each section in the first render. The rest follow in a background render. */
const INITIAL_ROW_COUNT = 5;

export function ShoppingListScreen({
  route: { params },
}: ScreenProps<'ShoppingList'>): ReactElement {
  const lists = useAppState((state) => state.lists);
  if ('recipeId' in params) {
    const recipe = getRecipe(params.recipeId);
    return <ShoppingList title={recipe.name} items={[{ recipe, servings: params.servings }]} />;
  }
  const list = lists.find(({ id }) => id === params.listId);
  return list ? (
    <ShoppingList title={list.name} items={getMenuItems(list)} />
  ) : (
    <MissingListScreen />
  );
}

interface ShoppingListProps {
  title: string;
  items: readonly MenuItem[];
}

function ShoppingList({ title, items }: ShoppingListProps): ReactElement {
  const { t } = useTranslation();
  const runShareTask = useShare();
  const inventory = useAppState((state) => state.inventory);
  const unitSystem = useAppState((state) => state.settings.units);
  const shoppingList = useMemo(() => buildShoppingList(items, inventory), [items, inventory]);
  const rowLimit = useDeferredValue(Infinity, INITIAL_ROW_COUNT);

  function renderRow(row: ShoppingRow, isOwned: boolean): ReactElement {
    const { id } = row.ingredient;
    const { notes, ...text } = formatShoppingRow(t, row, unitSystem);
    return (
      <ShoppingListRow
        key={id}
        {...text}
        ingredientId={id}
        noteText={notes.join('\n')}
        isOwned={isOwned}
      />
    );
  }

  function shareAsText(): Promise<void> {
    return runShareTask((sharing) =>
      sharing.shareText(buildShoppingListText(t, { title, items, shoppingList, unitSystem })),
    );
  }

  return (
    <Screen>
      <StackHeader>
        <RoundButton icon="share-outline" label={t('lists.shopping.share')} onPress={shareAsText} />
      </StackHeader>
      <ScreenScrollView>
        <ScreenTitle
          title={t('lists.shopping.title')}
          summary={joinDetails(title, t('lists.servingCount', { count: getTotalServings(items) }))}
        />
        {shoppingList.toBuy.length === 0 && (
          <Callout
            icon="checkmark-done"
            tone="success"
            title={t('lists.shopping.doneTitle')}
            message={t('lists.shopping.doneMessage')}
          />
        )}
        {(['toBuy', 'owned'] as const).map(
          (section) =>
            shoppingList[section].length > 0 && (
              <Section key={section} label={t(`lists.shopping.${section}`)}>
                <RowGroup>
                  {shoppingList[section]
                    .slice(0, rowLimit)
                    .map((row) => renderRow(row, section === 'owned'))}
                </RowGroup>
              </Section>
            ),
        )}
      </ScreenScrollView>
    </Screen>
  );
}
