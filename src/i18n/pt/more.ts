import type { more as english } from '../en/more';
import type { Translation } from '../translation';

export const more: Translation<typeof english> = {
  supplier: 'Fornecedor',
  tools: 'Ferramentas',
  gestation: 'Calculadora de gestação',
  checkAgain: 'Verificar de novo',
  offline: {
    title: 'Sem conexão',
    notice: 'Sem conexão. Cópia de {{date}}.',
  },
};
