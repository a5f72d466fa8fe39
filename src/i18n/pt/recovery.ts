import type { recovery as english } from '../en/recovery';
import type { Translation } from '../translation';

export const recovery: Translation<typeof english> = {
  restart: 'Reiniciar o Sirebook',
  shareDetails: 'Compartilhar os detalhes do erro',
  crash: {
    title: 'Algo deu errado',
    message: 'Seus favoritos, planos e botijões salvos estão seguros. Reinicie para continuar.',
  },
  corrupt: {
    title: 'Não foi possível ler seus dados',
    message:
      'O arquivo com seus favoritos, planos e botijões está danificado. O Sirebook o mantém neste celular. Você pode restaurar um backup ou começar sem dados.',
  },
  diskFull: {
    title: 'O celular está sem espaço',
    message:
      'O Sirebook precisa de um pouco de espaço para abrir. Nada foi perdido. Libere espaço e reinicie.',
  },
  newerVersion: {
    title: 'Atualize o Sirebook',
    message:
      'Seus dados foram salvos por uma versão mais nova. Eles estão seguros e abrem quando você atualizar o aplicativo.',
  },
  restore: 'Restaurar um backup',
  startEmpty: 'Começar sem dados',
  archiveFailed: 'Não foi possível separar o arquivo danificado. Reinicie e tente de novo.',
  catalogReset: {
    title: 'Baixe o catálogo de novo',
    message:
      'A cópia deste celular estava danificada. Seus favoritos, planos e botijões estão seguros.',
  },
};
