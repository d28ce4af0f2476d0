import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { getIngredient } from '../../catalog';
import { AppText } from '../../components/AppText';
import { useAppState } from '../../hooks/useAppStore';
import { useScreenLayout } from '../../theme/useScreenLayout';

/** "12 ticked · 5 covered". It subscribes by itself, so that a tick does not render the screen. */
export function InventorySummary(): ReactElement {
  const { t } = useTranslation();
  const { isCompact } = useScreenLayout();
  const counts = useAppState(
    useShallow(({ inventory }) => {
      const entries = [...inventory].filter(([id]) => !getIngredient(id).isAlwaysAvailable);
      const tickedCount = entries.filter(([, { isTicked }]) => isTicked).length;
      return { tickedCount, coveredCount: entries.length - tickedCount };
    }),
  );
  return (
    <AppText variant="metadata" tone="neutral">
      {t(isCompact ? 'inventory.shortSummary' : 'inventory.summary', counts)}
    </AppText>
  );
}
