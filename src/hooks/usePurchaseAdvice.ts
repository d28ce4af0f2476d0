import { useMemo } from 'react';
import { suggestPurchases, type PurchaseAdvice } from '../domain/purchaseSuggestions';
import { useAppState } from './useAppStore';

export function usePurchaseAdvice(): PurchaseAdvice {
  const inventory = useAppState((state) => state.inventory);
  return useMemo(() => suggestPurchases(inventory), [inventory]);
}
