import type { Rep } from '@/contract/reps';

type RepRow = [
  name: string,
  territory: string,
  areaCode: number,
  lat: number,
  lng: number,
  stateCodes: string,
  postalCodes: string,
];

// prettier-ignore
const REP_ROWS: RepRow[] = [
  ['Javier Ortiz', 'South Texas', 210, 29.42, -98.49, 'TX', '78201 78155 78064 77901'],
  ['Carla Whitfield', 'Texas Panhandle', 806, 35.22, -101.83, 'TX', '79101 79045 79401'],
  ['Dale Hutchins', 'East Texas and Louisiana', 903, 32.35, -95.3, 'TX LA', '75701 75961 71101'],
  ['Renee Stallard', 'Oklahoma', 405, 36.12, -97.06, 'OK', '74074 73701 73101'],
  ['Tom Brandvold', 'Western Kansas', 620, 37.75, -100.02, 'KS', '67801 67846 67601'],
  ['Megan Voss', 'Kansas Flint Hills', 785, 39.18, -96.57, 'KS', '66502 66801 67401'],
  ['Wade Kuchera', 'Nebraska Sandhills', 308, 41.12, -100.77, 'NE', '69101 69201 68822'],
  ['Lindsey Aarden', 'Eastern Nebraska', 402, 40.81, -96.7, 'NE', '68508 68701 68801'],
  ['Cole Thorsen', 'South Dakota', 605, 44.37, -100.35, 'SD', '57501 57701 57301'],
  ['Heidi Lindgren', 'North Dakota and Minnesota', 701, 46.81, -100.78, 'ND MN', '58501 58601 56301'],
  ['Boyd McAllister', 'Eastern Montana', 406, 46.41, -105.84, 'MT', '59301 59101 59330'],
  ['Shannon Pruitt', 'Western Montana and Idaho', 406, 45.68, -111.04, 'MT ID', '59715 59725 83401'],
  ['Trent Ellison', 'Wyoming', 307, 42.87, -106.31, 'WY', '82601 82801 82240'],
  ['Ana Lucía Peña', 'Colorado and New Mexico', 719, 38.25, -104.61, 'CO NM', '81003 80631 88101'],
  ['Grant Okerlund', 'Iowa', 515, 42.03, -93.62, 'IA', '50010 50801 52501'],
  ['Paula Dunaway', 'Missouri', 417, 37.21, -93.29, 'MO', '65806 65201 64801'],
  ['Russ Caldwell', 'Arkansas and Mississippi', 501, 34.75, -92.29, 'AR MS', '72201 72701 39759'],
  ['Emily Tackett', 'Kentucky and Tennessee', 859, 38.04, -84.5, 'KY TN', '40507 42101 38501'],
  ['Marcus Bell', 'Georgia and Alabama', 229, 31.45, -83.51, 'GA AL', '31794 30601 36830'],
  ['João Figueiredo', 'Florida', 863, 27.24, -80.83, 'FL', '34972 34741 34470'],
  ['Neil Shifflett', 'Virginia and the Carolinas', 540, 38.15, -79.07, 'VA WV NC SC', '24401 24060 28677'],
  ['Kara Yoder', 'Ohio Valley and Great Lakes', 937, 39.92, -83.81, 'OH IN IL MI WI', '45502 47906 61801'],
  ['Owen Thibault', 'Northeast', 802, 44.26, -72.58, 'VT NH ME MA NY PA', '05602 01002 14850 16801'],
  ['Dana Etcheverry', 'California and Nevada', 530, 40.18, -122.24, 'CA NV', '96080 95361 89801'],
  ['Luke Sorrell', 'Pacific Northwest', 541, 45.67, -118.79, 'OR WA', '97801 97720 98926'],
];

/** Numbers from 555-0100 to 555-0199 and the example.com domain are reserved for fiction. */
export const SAMPLE_REPS: Rep[] = REP_ROWS.map(
  ([name, territory, areaCode, lat, lng, stateCodes, postalCodes], index) => ({
    id: `r${index + 1}`,
    name,
    territory,
    phone: `+1${areaCode}5550${100 + index}`,
    email: `${name
      .normalize('NFD')
      .replace(/[^a-z]/gi, '')
      .toLowerCase()}@example.com`,
    lat,
    lng,
    postalCodes: postalCodes.split(' '),
    stateCodes: stateCodes.split(' '),
  }),
);
