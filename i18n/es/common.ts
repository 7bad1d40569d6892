import type { common as english } from '@/i18n/en/common';

export const common: typeof english = {
  back: 'Atrás',
  cancel: 'Cancelar',
  close: 'Cerrar',
  retry: 'Reintentar',
  locked: '{{label}}, requiere Plus',
  needsConnection: 'Necesita conexión',
  saveFailed: 'No se ha podido guardar el cambio. Revisa el espacio libre e inténtalo de nuevo.',
  notFoundTitle: 'No hay nada en esta hierba alta',
  notFoundMessage: 'Ese enlace no lleva a ninguna pantalla.',
  openDex: 'Abrir la Dex',
  crashTitle: 'La Dex ha tropezado',
  crashMessage: 'Algo ha fallado en esta pantalla. Tus datos guardados están a salvo.',
  storageErrorTitle: 'Tus datos no se han abierto',
  storageErrorMessage: 'No se ha borrado nada. Comprueba que el móvil tiene espacio libre e inténtalo de nuevo.',
};
