import { t } from 'i18next';

import { entitlementChanged } from '@/redux/entitlement/slice';
import { pricesLoaded, selectIsStoreBusy, storeCallFinished, storeCallStarted } from '@/redux/storefront/slice';
import type { AppThunk } from '@/redux/store';
import type { Billing, IncompletePurchase, TipSize } from '@/services/billing';
import { playHaptic } from '@/utils/haptics';
import { showToast } from '@/utils/showToast';

function reportIncompletePurchase({ status }: IncompletePurchase): void {
  if (status === 'offline') showToast('error', t('common.needsConnection'));
  if (status === 'failure') showToast('error', t('plus.failure'));
  if (status === 'pending') showToast('info', t('plus.pending'));
}

function reportSuccess(message: string): void {
  playHaptic('success');
  showToast('success', message);
}

/** Runs one store call at a time, so that a double tap buys once. Resolves to null if another is in progress. */
function callStore<Result>(call: (billing: Billing) => Promise<Result>): AppThunk<Promise<Result | null>> {
  return async (dispatch, getState, { billing }) => {
    if (selectIsStoreBusy(getState())) return null;
    dispatch(storeCallStarted());
    try {
      return await call(billing);
    } finally {
      dispatch(storeCallFinished());
    }
  };
}

export function purchasePlus(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await dispatch(callStore((billing) => billing.purchasePlus()));
    if (result?.status === 'success') {
      dispatch(entitlementChanged(result.entitlement));
      reportSuccess(t('plus.purchased'));
    } else if (result) {
      reportIncompletePurchase(result);
    }
  };
}

export function restorePurchase(): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await dispatch(callStore((billing) => billing.restore()));
    if (result?.status === 'success') {
      dispatch(entitlementChanged(result.entitlement));
      if (result.entitlement.plusOwned) reportSuccess(t('plus.restored'));
      else showToast('info', t('plus.nothingToRestore'));
    } else if (result) {
      reportIncompletePurchase(result);
    }
  };
}

export function sendTip(size: TipSize): AppThunk<Promise<void>> {
  return async (dispatch) => {
    const result = await dispatch(callStore((billing) => billing.tip(size)));
    if (result?.status === 'success') reportSuccess(t('plus.tipThanks'));
    else if (result) reportIncompletePurchase(result);
  };
}

export function loadPrices(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { billing }) => {
    dispatch(pricesLoaded(await billing.getPrices()));
  };
}
