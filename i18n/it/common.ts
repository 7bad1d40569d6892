import type { common as english } from '@/i18n/en/common';

export const common: typeof english = {
  back: 'Indietro',
  cancel: 'Annulla',
  close: 'Chiudi',
  retry: 'Riprova',
  locked: '{{label}}, richiede Plus',
  needsConnection: 'Serve una connessione',
  saveFailed: 'Impossibile salvare la modifica. Controlla lo spazio libero e riprova.',
  notFoundTitle: 'Niente in quest’erba alta',
  notFoundMessage: 'Questo link non porta a nessuna schermata.',
  openDex: 'Apri il Dex',
  crashTitle: 'Il Dex è inciampato',
  crashMessage: 'Qualcosa è andato storto in questa schermata. I dati salvati sono al sicuro.',
  storageErrorTitle: 'Impossibile aprire i tuoi dati',
  storageErrorMessage: 'Non è stato cancellato nulla. Controlla che il telefono abbia spazio libero e riprova.',
};
