import type { breeding as english } from '../en/breeding';
import type { Translation } from '../translation';

export const breeding: Translation<typeof english> = {
  sires: 'Toros',
  assigned: '{{assigned, number}} de {{total, number}} cabezas',
  overAssigned:
    'Los toros suman {{assigned, number}} cabezas, pero el plan tiene {{total, number}}.',
  noSires: 'Agregue los toros que usará para ver si hay suficientes pajillas en sus termos.',
  addSire: 'Agregar toro',
  headCount_one: '{{count, number}} cabeza',
  headCount_other: '{{count, number}} cabezas',
  needed_one: '{{count, number}} necesaria',
  needed_other: '{{count, number}} necesarias',
  onHand: '{{straws, number}} en existencia',
  short_one: 'Falta {{count, number}}',
  short_other: 'Faltan {{count, number}}',
  sexedApart: 'Sexadas, aparte: {{straws, number}}',
  conventionalApart: 'Convencionales, aparte: {{straws, number}}',
  sexedTiming:
    'El semen sexado puede requerir otra hora de inseminación. Consulte a su representante o veterinario.',
  form: {
    editTitle: 'Editar toro',
    inTanks: 'Toros en sus termos',
    headCount: 'Cabezas por inseminar',
    headCountHint: 'Una pajilla por cabeza.',
    sexed: 'Semen sexado',
    sexedHint: 'Cuenta solo las pajillas sexadas de este toro',
    duplicate: 'Este toro ya está en el plan con este tipo de semen. Cambie su número de cabezas.',
    remove: 'Quitar del plan',
  },
  record: 'Registrar servicio',
  instructions:
    'Confirme las pajillas que usó de cada bastón. Se restan de sus termos todas juntas.',
  noStraws: 'No hay pajillas de este toro en sus termos.',
  addStraws: 'Agregar pajillas',
  notePlaceholder: 'Aretes o inseminador',
  confirm_one: 'Usar {{count, number}} pajilla',
  confirm_other: 'Usar {{count, number}} pajillas',
  recorded_one: 'Servicio registrado: {{count, number}} pajilla usada',
  recorded_other: 'Servicio registrado: {{count, number}} pajillas usadas',
  recordedOn: 'Servicio registrado el {{date}}',
  otherPhone:
    'Estas pajillas no están en el historial de este teléfono. Importe el termo para restarlas.',
  repeat: {
    title: 'El servicio ya está registrado',
    message:
      'Continúe solo si inseminó más animales. Esas pajillas se restan además de las ya registradas.',
    confirm: 'Registrar más',
  },
  undo: {
    title: '¿Deshacer este servicio?',
    message:
      'Sus pajillas vuelven a los bastones de donde salieron. Un bastón que se recontó después conserva su cantidad.',
    recordOnly: 'Se quita de este plan. No cambia ningún termo de este teléfono.',
    confirm: 'Deshacer servicio',
  },
};
