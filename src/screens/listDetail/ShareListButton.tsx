import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native-paper';
import { ActionSheet } from '../../components/ActionSheet';
import { RoundButton } from '../../components/RoundButton';
import { buildMenuCardPdf } from '../../documents/menuCard';
import { buildPrepSheetPdf } from '../../documents/prepSheet';
import type { MenuItem } from '../../domain/menu';
import { buildShoppingList } from '../../domain/shoppingList';
import { useAppStore } from '../../hooks/useAppStore';
import { useShare } from '../../hooks/useShare';

const DOCUMENTS = [
  { name: 'menuCard', icon: 'ribbon-outline', buildPdf: buildMenuCardPdf },
  { name: 'prepSheet', icon: 'clipboard-outline', buildPdf: buildPrepSheetPdf },
] as const;

interface ShareListButtonProps {
  title: string;
  items: readonly MenuItem[];
}

export function ShareListButton({ title, items }: ShareListButtonProps): ReactElement {
  const { t } = useTranslation();
  const { state, services } = useAppStore();
  const runShareTask = useShare();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [isPreparing, setIsPreparing] = useState(false);

  async function sharePdf(buildPdf: typeof buildPrepSheetPdf): Promise<void> {
    setIsPreparing(true);
    await runShareTask(async (sharing) => {
      const recipeIds = items.map(({ recipe }) => recipe.id);
      const assets = await services.documentAssetLoader.loadDocumentAssets(recipeIds);
      const { inventory, settings } = state.getState();
      const shoppingList = buildShoppingList(items, inventory);
      await sharing.sharePdf(
        buildPdf(t, { title, items, shoppingList, assets, unitSystem: settings.units }),
      );
    });
    setIsPreparing(false);
  }

  return (
    <>
      {isPreparing && <ActivityIndicator aria-label={t('lists.share.preparing')} />}
      <RoundButton
        icon="share-outline"
        label={t('lists.share.title')}
        isDisabled={isPreparing}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ActionSheet
          title={t('lists.share.title')}
          onDismiss={() => setIsSheetOpen(false)}
          actions={DOCUMENTS.map(({ name, icon, buildPdf }) => ({
            icon,
            label: t(`lists.share.${name}`),
            description: t(`lists.share.${name}Description`),
            onPress: () => sharePdf(buildPdf),
          }))}
        />
      )}
    </>
  );
}
