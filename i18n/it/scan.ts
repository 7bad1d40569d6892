import type { scan as english } from '@/i18n/en/scan';

export const scan: typeof english = {
  title: 'Scansione',
  torchOn: 'Accendi la torcia',
  torchOff: 'Spegni la torcia',
  privacy: 'Non viene salvato né inviato nulla',
  hint: 'Inquadra un solo Pokémon.\nTieni fermo il telefono.',
  subjects: { card: 'Carte', toy: 'Giochi', drawing: 'Disegni', picture: 'Foto' },
  status: {
    starting: 'Preparo la lente…',
    searching: 'Sto cercando…',
    notFound: 'Nessuna creatura, prova con più luce',
    uncertain: 'È uno di questi? Toccalo',
    holding: 'Non muoverti…',
    matched: 'Trovato!',
  },
  percent: '{{percent}}%',
  guessLabel: '{{name}}, corrispondenza {{percent}}%',
  openSettings: 'Apri Impostazioni',
  settingsFailed: 'Le impostazioni non si sono aperte. Cerca Chatterdex nelle impostazioni del telefono.',
  problems: {
    prompting: {
      title: 'Apri gli occhi alla lente',
      message:
        'Consenti l’uso della fotocamera e la lente ti dirà quali Pokémon ci sono su carte, giocattoli e disegni.',
    },
    denied: {
      title: 'La fotocamera è disattivata',
      message:
        'Alla lente serve la fotocamera per riconoscere i Pokémon su carte, giocattoli e disegni. Attivala in Impostazioni.',
    },
    camera: {
      title: 'Fotocamera non disponibile',
      message:
        'Il dispositivo non ha una fotocamera o la sta usando un’altra app. Puoi comunque cercare i Pokémon per nome.',
    },
    model: {
      title: 'Lo scanner non si è avviato',
      message: 'Chiudi le altre app, controlla che sul telefono ci sia spazio libero e riprova.',
    },
  },
};
