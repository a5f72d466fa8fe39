import type { breeding as english } from '../en/breeding';
import type { Translation } from '../translation';

export const breeding: Translation<typeof english> = {
  sires: 'Touros',
  assigned: '{{assigned, number}} de {{total, number}} cabeças',
  overAssigned: 'Os touros somam {{assigned, number}} cabeças, mas o plano tem {{total, number}}.',
  noSires: 'Adicione os touros que vai usar para ver se há palhetas suficientes nos botijões.',
  addSire: 'Adicionar touro',
  headCount_one: '{{count, number}} cabeça',
  headCount_other: '{{count, number}} cabeças',
  needed_one: '{{count, number}} necessária',
  needed_other: '{{count, number}} necessárias',
  onHand: '{{straws, number}} em estoque',
  short_one: 'Falta {{count, number}}',
  short_other: 'Faltam {{count, number}}',
  sexedApart: 'Sexadas, à parte: {{straws, number}}',
  conventionalApart: 'Convencionais, à parte: {{straws, number}}',
  sexedTiming:
    'O sêmen sexado pode exigir outro horário de inseminação. Consulte seu representante ou veterinário.',
  form: {
    editTitle: 'Editar touro',
    inTanks: 'Touros nos seus botijões',
    headCount: 'Cabeças a inseminar',
    headCountHint: 'Uma palheta por cabeça.',
    sexed: 'Sêmen sexado',
    sexedHint: 'Conta só as palhetas sexadas deste touro',
    duplicate:
      'Este touro já está no plano com este tipo de sêmen. Altere o número de cabeças dele.',
    remove: 'Remover do plano',
  },
  record: 'Registrar IA',
  instructions:
    'Confirme as palhetas que usou de cada rack. Elas são descontadas dos botijões de uma vez.',
  noStraws: 'Não há palhetas deste touro nos seus botijões.',
  addStraws: 'Adicionar palhetas',
  notePlaceholder: 'Brincos ou inseminador',
  confirm_one: 'Usar {{count, number}} palheta',
  confirm_other: 'Usar {{count, number}} palhetas',
  recorded_one: 'IA registrada: {{count, number}} palheta usada',
  recorded_other: 'IA registrada: {{count, number}} palhetas usadas',
  recordedOn: 'IA registrada em {{date}}',
  otherPhone:
    'Estas palhetas não estão no histórico deste celular. Importe o botijão para descontá-las.',
  repeat: {
    title: 'A IA já foi registrada',
    message:
      'Continue só se inseminou mais animais. Essas palhetas são descontadas além das já registradas.',
    confirm: 'Registrar mais',
  },
  undo: {
    title: 'Desfazer esta IA?',
    message:
      'As palhetas voltam para os racks de onde saíram. Um rack recontado depois mantém a sua contagem.',
    recordOnly: 'Ela é removida deste plano. Nenhum botijão deste celular muda.',
    confirm: 'Desfazer IA',
  },
};
