import type { reps as english } from '../en/reps';
import type { Translation } from '../translation';

export const reps: Translation<typeof english> = {
  title: 'Buscar representante',
  subtitle: 'Peça sêmen ou orientação',
  searchPlaceholder: 'CEP ou estado',
  headings: {
    all: 'Todos os representantes',
    noMatch: 'Todos os representantes',
    nearest: 'Por proximidade',
    matches: 'Resultados',
  },
  noMatch: 'Não há representante para “{{query}}”, então todos são mostrados.',
  relations: {
    serves: 'Atende {{area}}',
    nearby: 'Perto de {{area}}',
  },
  estimate: 'aprox.',
  distances: {
    us: '{{distance}} mi',
    metric: '{{distance}} km',
  },
  location: {
    request: 'Usar minha localização',
    denied: 'O Sirebook não tem acesso à sua localização. Digite seu CEP ou estado.',
    unavailable:
      'Sua localização não foi encontrada. Veja se ela está ativada, ou digite seu CEP ou estado.',
  },
  offline: 'Conecte-se uma vez para carregar os representantes. Depois eles ficam neste celular.',
  empty: {
    title: 'Ainda não há representantes',
    message: 'Os representantes do seu fornecedor aparecerão aqui, para você ligar ou escrever.',
  },
  removed: {
    title: 'Este representante saiu da lista',
    message: 'Veja quem atende sua região agora.',
  },
  myRep: 'Meu representante',
  myRepHint: 'Recebe suas consultas sobre touros',
  fields: {
    phone: 'Telefone',
    email: 'Endereço de e-mail',
    states: 'Estados',
    postalCodes: 'CEPs',
  },
  morePostalCodes: '{{postalCodes}} e mais {{omittedCount, number}}',
  contact: {
    call: 'Ligar',
    text: 'Mensagem',
    email: 'E-mail',
  },
  contactFailures: {
    call: 'A ligação não foi iniciada. O número é {{address}}.',
    text: 'Nenhum app de mensagens abriu. O número é {{address}}.',
    email: 'Nenhum app de e-mail abriu. O endereço é {{address}}.',
  },
  ask: {
    myRep: 'Consultar meu representante',
    anyRep: 'Consultar um representante',
    otherRep: 'Consultar outro representante',
    topic: 'Perguntar sobre {{bull}}',
    prefilled: 'Sua mensagem ou e-mail vai perguntar sobre {{bull}}.',
    subject: 'Consulta sobre {{bull}}',
    body: 'Olá, {{rep}}. Tenho interesse em {{bull}} ({{details}}). Pode me informar preço e disponibilidade?',
  },
};
