import type { gestation as english } from '../en/gestation';
import type { Translation } from '../translation';

export const gestation: Translation<typeof english> = {
  title: 'Gestación',
  subtitle: 'Calculadora de partos',
  direction: 'Calcular desde',
  directions: {
    fromBreeding: 'Desde el servicio',
    fromCalving: 'Desde el parto',
  },
  dates: {
    fromBreeding: 'Fecha de servicio',
    fromCalving: 'Fecha de parto deseada',
  },
  gestationDays: 'Días de gestación',
  bull: 'Toro',
  chooseBull: 'Elegir',
  secondDate: 'Segunda fecha de servicio (opcional)',
  secondDateHint: 'Un segundo servicio o el último día de la temporada.',
  addDate: 'Agregar fecha',
  expectedCalving: 'Parto previsto',
  breedOn: 'Servir el',
  remaining_one: 'falta {{count, number}} día',
  remaining_other: 'faltan {{count, number}} días',
  overdue_one: '{{count, number}} día de atraso',
  overdue_other: '{{count, number}} días de atraso',
  dueToday: 'Parto previsto hoy',
  today: 'hoy',
  datePassed: 'esta fecha ya pasó',
  bredOn: 'Servicio {{date}}',
  notBred: 'Aún sin servicio',
  dayOf: 'Hoy: día {{day, number}} de {{total}}',
  windowStart: 'Partos desde',
  windowEnd: 'Hasta',
  margin: '{{days}} días',
  secondCalving: '2.ª fecha de parto',
  season: 'Temporada de partos',
  dateRange: '{{start}} al {{end}}',
  startPlan: 'Crear un plan para esta fecha',
  noResult: 'Corrija el campo de abajo para ver las fechas.',
  sireNotes: {
    sire: 'Se usan {{days}} días, el largo de gestación de {{name}}.',
    missing: 'El catálogo no tiene el largo de gestación de {{name}}; se usan {{days}} días.',
    outOfRange:
      'El largo de gestación de {{name}} está fuera de {{min}} a {{max}}; se usan {{days}} días.',
  },
  errors: {
    outOfRange: 'Ingrese de {{min}} a {{max}} días.',
    tooFarAhead: 'El servicio no puede ser a más de un año de hoy.',
    beforeFirstDate: 'Esta fecha es anterior al primer servicio.',
  },
};
