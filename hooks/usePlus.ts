import { router } from 'expo-router';
import { useEffect } from 'react';

import { useAppDispatch, useAppSelector } from '@/hooks/useAppStore';
import { useServices } from '@/hooks/useServices';
import { entitlementChanged, selectHasPlus } from '@/redux/entitlement/slice';
import { selectPricesResult } from '@/redux/storefront/slice';
import { loadPrices } from '@/redux/storefront/thunks';
import type { PricesResult } from '@/services/billing';

export function useHasPlus(): boolean {
  return useAppSelector(selectHasPlus);
}

export function openPlusScreen(): void {
  router.navigate('/plus');
}

/** Returns a function that runs a paid action, or opens the unlock screen when Plus is not owned. */
export function usePlusGuard(): (paidAction: () => void) => void {
  const hasPlus = useHasPlus();
  return (paidAction) => (hasPlus ? paidAction() : openPlusScreen());
}

/** Applies approvals, refunds and purchases made on other devices, for the lifetime of the caller. */
export function useEntitlementUpdates(): void {
  const dispatch = useAppDispatch();
  const { billing } = useServices();
  useEffect(
    () => billing.subscribeToEntitlement((entitlement) => dispatch(entitlementChanged(entitlement))),
    [billing, dispatch],
  );
}

/** Asks the store for prices on mount. Returns null until it first responds. */
export function usePrices(): PricesResult | null {
  const dispatch = useAppDispatch();
  useEffect(() => {
    void dispatch(loadPrices());
  }, [dispatch]);
  return useAppSelector(selectPricesResult);
}
