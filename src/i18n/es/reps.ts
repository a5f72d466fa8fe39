import type { reps as english } from '../en/reps';
import type { Translation } from '../translation';

export const reps: Translation<typeof english> = {
  title: 'Buscar representante',
  subtitle: 'Pida semen o asesoría',
  searchPlaceholder: 'Código postal o estado',
  headings: {
    all: 'Todos los representantes',
    noMatch: 'Todos los representantes',
    nearest: 'Por cercanía',
    matches: 'Resultados',
  },
  noMatch: 'No hay representante para “{{query}}”, así que se muestran todos.',
  relations: {
    serves: 'Atiende {{area}}',
    nearby: 'Cerca de {{area}}',
  },
  estimate: 'aprox.',
  distances: {
    us: '{{distance}} mi',
    metric: '{{distance}} km',
  },
  location: {
    request: 'Usar mi ubicación',
    denied: 'Sirebook no tiene acceso a su ubicación. Escriba su código postal o estado.',
    unavailable:
      'No se encontró su ubicación. Revise que esté activada, o escriba su código postal o estado.',
  },
  offline: 'Conéctese una vez para cargar los representantes. Después quedan en este teléfono.',
  empty: {
    title: 'Aún no hay representantes',
    message: 'Aquí aparecerán los representantes de su proveedor, para llamarles o escribirles.',
  },
  removed: {
    title: 'Este representante ya no figura',
    message: 'Busque quién atiende su zona ahora.',
  },
  myRep: 'Mi representante',
  myRepHint: 'Recibe sus consultas sobre toros',
  fields: {
    phone: 'Teléfono',
    email: 'Correo electrónico',
    states: 'Estados',
    postalCodes: 'Códigos postales',
  },
  morePostalCodes: '{{postalCodes}} y {{omittedCount, number}} más',
  contact: {
    call: 'Llamar',
    text: 'Mensaje',
    email: 'Correo',
  },
  contactFailures: {
    call: 'No se inició la llamada. El número es {{address}}.',
    text: 'No se abrió ninguna app de mensajes. El número es {{address}}.',
    email: 'No se abrió ninguna app de correo. La dirección es {{address}}.',
  },
  ask: {
    myRep: 'Consultar a mi representante',
    anyRep: 'Consultar a un representante',
    otherRep: 'Consultar a otro representante',
    topic: 'Consultar por {{bull}}',
    prefilled: 'Su mensaje o correo preguntará por {{bull}}.',
    subject: 'Consulta sobre {{bull}}',
    body: 'Hola, {{rep}}. Me interesa {{bull}} ({{details}}). ¿Me podría indicar precio y disponibilidad?',
  },
};
