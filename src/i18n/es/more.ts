import type { more as english } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof english> = {
  supplier: 'Proveedor',
  tools: 'Herramientas',
  checkAgain: 'Volver a consultar',
  offline: {
    title: 'Sin conexión',
    notice: 'Sin conexión. Se muestra la copia del {{date}}.',
  },
};
