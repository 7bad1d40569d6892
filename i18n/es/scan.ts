import type { scan as english } from '@/i18n/en/scan';

export const scan: typeof english = {
  title: 'Escanear',
  torchOn: 'Encender la linterna',
  torchOff: 'Apagar la linterna',
  privacy: 'No se guarda ni se envía nada',
  hint: 'Encuadra un solo Pokémon.\nNo muevas el teléfono.',
  subjects: { card: 'Cartas', toy: 'Juguetes', drawing: 'Dibujos', picture: 'Fotos' },
  status: {
    starting: 'Preparando la lente…',
    searching: 'Buscando…',
    notFound: 'Ninguna criatura, prueba con más luz',
    uncertain: '¿Es uno de estos? Tócalo',
    holding: 'No te muevas…',
    matched: '¡Lo tengo!',
  },
  percent: '{{percent}} %',
  guessLabel: '{{name}}, {{percent}} % de coincidencia',
  openSettings: 'Abrir Ajustes',
  settingsFailed: 'No se han abierto los ajustes. Busca Chatterdex en los ajustes del teléfono.',
  problems: {
    prompting: {
      title: 'Deja que la lente vea',
      message: 'Permite usar la cámara y la lente te dirá qué Pokémon hay en tus cartas, juguetes y dibujos.',
    },
    denied: {
      title: 'La cámara está desactivada',
      message: 'La lente necesita la cámara para reconocer Pokémon en cartas, juguetes y dibujos. Actívala en Ajustes.',
    },
    camera: {
      title: 'Cámara no disponible',
      message: 'Este dispositivo no tiene cámara o la está usando otra app. Aún puedes buscar Pokémon por su nombre.',
    },
    model: {
      title: 'El escáner no ha arrancado',
      message: 'Cierra otras apps, comprueba que queda espacio libre en el teléfono e inténtalo de nuevo.',
    },
  },
};
