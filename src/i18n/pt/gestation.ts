import type { gestation as english } from '../en/gestation';
import type { Translation } from '../translation';

export const gestation: Translation<typeof english> = {
  title: 'Gestação',
  subtitle: 'Calculadora de partos',
  direction: 'Calcular a partir de',
  directions: {
    fromBreeding: 'Pela inseminação',
    fromCalving: 'Pelo parto',
  },
  dates: {
    fromBreeding: 'Data da inseminação',
    fromCalving: 'Data de parto desejada',
  },
  gestationDays: 'Dias de gestação',
  bull: 'Touro',
  chooseBull: 'Escolher',
  secondDate: 'Segunda data de inseminação (opcional)',
  secondDateHint: 'Uma segunda IA ou o último dia da estação.',
  addDate: 'Adicionar data',
  expectedCalving: 'Parto previsto',
  breedOn: 'Inseminar em',
  remaining_one: 'falta {{count, number}} dia',
  remaining_other: 'faltam {{count, number}} dias',
  overdue_one: '{{count, number}} dia de atraso',
  overdue_other: '{{count, number}} dias de atraso',
  dueToday: 'Parto previsto hoje',
  today: 'hoje',
  datePassed: 'esta data já passou',
  bredOn: 'Inseminação {{date}}',
  notBred: 'Ainda não inseminada',
  dayOf: 'Hoje: dia {{day, number}} de {{total}}',
  windowStart: 'Partos a partir de',
  windowEnd: 'Até',
  margin: '{{days}} dias',
  secondCalving: '2ª data de parto',
  season: 'Estação de partos',
  dateRange: '{{start}} a {{end}}',
  startPlan: 'Criar um plano para esta data',
  noResult: 'Corrija o campo abaixo para ver as datas.',
  sireNotes: {
    sire: 'Usando {{days}} dias, o período de gestação de {{name}}.',
    missing: 'O catálogo não tem o período de gestação de {{name}}; usando {{days}} dias.',
    outOfRange:
      'O período de gestação de {{name}} está fora de {{min}} a {{max}}; usando {{days}} dias.',
  },
  errors: {
    outOfRange: 'Informe de {{min}} a {{max}} dias.',
    tooFarAhead: 'A inseminação não pode ser a mais de um ano de hoje.',
    beforeFirstDate: 'Esta data é anterior à primeira inseminação.',
  },
};
