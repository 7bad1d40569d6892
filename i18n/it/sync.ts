import type { sync as english } from '@/i18n/en/sync';

export const sync: typeof english = {
  title: 'Sincronizzazione cloud',
  status: {
    off: 'Disattivata',
    syncing: 'Sincronizzazione…',
    timeout: 'Il cloud non ha risposto in tempo',
    unauthorized: 'Disconnesso dal cloud',
    refused: 'Il cloud non può sincronizzare ora',
    storage: 'Non salvato. Controlla lo spazio libero',
  },
  neverSynced: 'Non ancora sincronizzato',
  syncedJustNow: 'Sincronizzato poco fa',
  syncedAgo: 'Sincronizzato {{distance}}',
  syncNow: 'Sincronizza ora',
  signIn: 'Accedi di nuovo',
  dataIsSafe: 'La tua collezione è al sicuro su questo telefono',
};
