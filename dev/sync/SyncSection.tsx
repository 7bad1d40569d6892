import { useReducer, type ReactElement } from 'react';

import { OptionRow } from '@/dev/panel/OptionRow';
import { PanelSection } from '@/dev/panel/PanelSection';
import { SYNC_TARGETS, type DevSyncApi } from '@/dev/sync/devSyncApi';
import { SERVER_MODES } from '@/dev/sync/memoryServer';

/** The last one exceeds the client's timeout. */
const DELAYS_MS = [0, 2000, 11_000];

export function SyncSection({ syncApi }: { syncApi: DevSyncApi }): ReactElement {
  const [, requestRender] = useReducer((renderCount: number) => renderCount + 1, 0);
  const { memoryServer } = syncApi;

  function applyChanges<Target extends object>(target: Target, changes: Partial<Target>): void {
    Object.assign(target, changes);
    requestRender();
  }

  return (
    <PanelSection title="Sync">
      <OptionRow
        label={`Target (server: ${syncApi.serverUrl})`}
        options={SYNC_TARGETS}
        selectedOption={syncApi.target}
        onSelect={(target) => applyChanges(syncApi, { target })}
      />
      {syncApi.target === 'memory' && (
        <>
          <OptionRow
            label="Mode"
            options={SERVER_MODES}
            selectedOption={memoryServer.mode}
            onSelect={(mode) => applyChanges(memoryServer, { mode })}
          />
          <OptionRow
            label="Delay (ms)"
            options={DELAYS_MS}
            selectedOption={memoryServer.delayMs}
            onSelect={(delayMs) => applyChanges(memoryServer, { delayMs })}
          />
        </>
      )}
    </PanelSection>
  );
}
