import type { sync as english } from '@/i18n/en/sync';

export const sync: typeof english = {
  title: 'Sincronización en la nube',
  status: {
    off: 'Desactivada',
    syncing: 'Sincronizando…',
    timeout: 'La nube ha tardado demasiado',
    unauthorized: 'Sesión de la nube cerrada',
    refused: 'La nube no puede sincronizar ahora',
    storage: 'No se ha guardado. Revisa el espacio libre',
  },
  neverSynced: 'Aún sin sincronizar',
  syncedJustNow: 'Sincronizado ahora mismo',
  syncedAgo: 'Sincronizado {{distance}}',
  syncNow: 'Sincronizar ahora',
  signIn: 'Volver a iniciar sesión',
  dataIsSafe: 'Tu colección está a salvo en este móvil',
};
