import { useReducer, type ReactElement } from 'react';

import { BILLING_OUTCOMES, type FakeBilling } from '@/dev/billing/fakeBilling';
import { OptionRow } from '@/dev/panel/OptionRow';
import { PanelSection } from '@/dev/panel/PanelSection';

const ACCOUNT_NAMES = ['one', 'two', 'three'];

export function BillingSection({ billing }: { billing: FakeBilling }): ReactElement {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const { name, isPlusOwned } = billing.getAccount();

  function updateAccount(changes: Parameters<FakeBilling['updateAccount']>[0]): void {
    billing.updateAccount(changes);
    requestRender();
  }

  return (
    <PanelSection title="Store">
      <OptionRow
        label="Outcome"
        options={BILLING_OUTCOMES}
        selectedOption={billing.outcome}
        onSelect={(outcome) => {
          Object.assign(billing, { outcome });
          requestRender();
        }}
      />
      <OptionRow
        label="Plus"
        options={['owned', 'refunded']}
        selectedOption={isPlusOwned ? 'owned' : 'refunded'}
        onSelect={(status) => updateAccount({ isPlusOwned: status === 'owned' })}
      />
      <OptionRow
        label="Store account"
        options={ACCOUNT_NAMES}
        selectedOption={name}
        onSelect={(accountName) => updateAccount({ name: accountName })}
      />
    </PanelSection>
  );
}
