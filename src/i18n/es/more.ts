import type { more as english } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof english> = {
  supplier: 'Proveedor',
  tools: 'Herramientas',
  gestation: 'Calculadora de gestación',
  checkAgain: 'Volver a consultar',
  offline: {
    title: 'Sin conexión',
    notice: 'Sin conexión. Copia del {{date}}.',
  },
};
