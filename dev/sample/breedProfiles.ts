import type { Breed } from '@/contract/breeds';

export type SampleBreed = Exclude<Breed, 'other'>;

/** Approximate distribution of a trait within a breed. Good for sample data only. */
export type Distribution = [mean: number, standardDeviation: number, decimalCount: number];

export interface BreedProfile {
  /** Relative number of bulls. */
  weight: number;
  codeLetters: string;
  regNumberPrefix: string;
  firstRegNumber: number;
  gestationDays: number;
  traits: Record<string, Distribution>;
}

// prettier-ignore
export const BREED_PROFILES: Record<SampleBreed, BreedProfile> = {
  angus: {
    weight: 19, codeLetters: 'AN', regNumberPrefix: '', firstRegNumber: 90_100_000, gestationDays: 281,
    traits: {
      CED: [6, 4.9, 0], BW: [1.3, 1.8, 1], WW: [66, 14.6, 0], YW: [118, 25, 0],
      RADG: [0.25, 0.05, 2], DMI: [1.13, 0.59, 2], YH: [0.5, 0.36, 1], SC: [0.88, 0.59, 2],
      Doc: [18, 7.6, 0], Claw: [0.49, 0.09, 2], Angle: [0.48, 0.07, 2], PAP: [1.17, 1.74, 2],
      HS: [0.51, 0.22, 2], HP: [11.3, 2.4, 1], CEM: [8, 4, 0], Milk: [26, 5.8, 0],
      Teat: [0.53, 0.19, 2], UDDR: [0.52, 0.15, 2], FL: [1.05, 0.08, 2], MW: [64, 34, 0],
      MH: [0.4, 0.46, 1], CW: [51, 17, 0], Marb: [0.68, 0.42, 2], RE: [0.64, 0.33, 2],
      Fat: [0.019, 0.034, 3], 'angus.EN': [-17, 17, 0], 'angus.M': [62, 20, 0],
      'angus.W': [64, 17, 0], 'angus.F': [95, 22, 0], 'angus.G': [51, 25, 0],
      'angus.B': [146, 40, 0], 'angus.C': [251, 59, 0],
    },
  },
  'red-angus': {
    weight: 7, codeLetters: 'AR', regNumberPrefix: '', firstRegNumber: 9_100_000, gestationDays: 282,
    traits: {
      CED: [13, 2.8, 0], BW: [-1.8, 1.8, 1], WW: [63, 10, 0], YW: [101, 17, 0],
      ADG: [0.24, 0.05, 2], DMI: [1.5, 0.4, 2], Milk: [26, 4.5, 0], ME: [3, 4.5, 0],
      HP: [11, 2.2, 0], CEM: [7, 2, 0], Stay: [15, 2.8, 0], Marb: [0.43, 0.2, 2],
      YG: [0.07, 0.08, 2], CW: [23, 12, 0], RE: [0.14, 0.2, 2], Fat: [0.02, 0.02, 2],
      'red-angus.HB': [58, 25, 0], 'red-angus.GM': [47, 26, 0], 'red-angus.ProS': [105, 37, 0],
    },
  },
  simmental: {
    weight: 4, codeLetters: 'SM', regNumberPrefix: '', firstRegNumber: 9_200_000, gestationDays: 285,
    traits: {
      CED: [11, 3, 1], BW: [1.5, 1.8, 1], WW: [78, 9, 1], YW: [116, 16, 1], ADG: [0.24, 0.05, 2],
      CEM: [5.5, 2, 1], Milk: [23, 4.5, 1], MWW: [62, 6.4, 1], Stay: [16, 3, 1], Doc: [12, 2.6, 1],
      CW: [29, 11, 1], YG: [-0.4, 0.08, 2], Marb: [0.15, 0.18, 2], Fat: [-0.085, 0.02, 3],
      RE: [0.9, 0.17, 2], Shr: [-0.35, 0.07, 2],
      'simmental.API': [130, 21, 1], 'simmental.TI': [79, 9.7, 1],
    },
  },
  simangus: {
    weight: 5, codeLetters: 'SM', regNumberPrefix: '', firstRegNumber: 9_500_000, gestationDays: 283,
    traits: {
      CED: [12, 3, 1], BW: [0.4, 1.8, 1], WW: [76, 9.5, 1], YW: [118, 17, 1], ADG: [0.26, 0.05, 2],
      CEM: [6.8, 2, 1], Milk: [23, 4.5, 1], MWW: [61, 6.5, 1], Stay: [14.5, 3, 1], Doc: [12, 2.6, 1],
      CW: [34, 12, 1], YG: [-0.22, 0.11, 2], Marb: [0.35, 0.21, 2], Fat: [-0.04, 0.026, 3],
      RE: [0.68, 0.19, 2], Shr: [-0.32, 0.07, 2],
      'simmental.API': [135, 22, 1], 'simmental.TI': [80, 10, 1],
    },
  },
  hereford: {
    weight: 5, codeLetters: 'HP', regNumberPrefix: 'P', firstRegNumber: 94_100_000, gestationDays: 285,
    traits: {
      CED: [3, 4.6, 1], BW: [2.7, 1.6, 1], WW: [55, 8, 0], YW: [88, 13, 0], DMI: [0.2, 0.3, 1],
      SC: [1, 0.35, 1], SCF: [16, 3.6, 1], Milk: [26, 6, 0], MWW: [53.5, 7.2, 0], CEM: [2, 3, 1],
      MW: [90, 19, 0], UDDR: [1.2, 0.12, 2], Teat: [1.2, 0.14, 2], CW: [69, 9, 0],
      Fat: [0.017, 0.025, 3], RE: [0.42, 0.19, 2], Marb: [0.12, 0.15, 2],
      'hereford.BMI': [350, 67, 0], 'hereford.BII': [420, 79, 0], 'hereford.CHB': [115, 24, 0],
    },
  },
  charolais: {
    weight: 3, codeLetters: 'CH', regNumberPrefix: 'M', firstRegNumber: 9_300_000, gestationDays: 287,
    traits: {
      CED: [6, 4.5, 1], BW: [-0.3, 2.2, 1], WW: [59, 9, 0], YW: [106, 16, 0], Milk: [23, 6, 0],
      MWW: [52.5, 7.5, 0], SC: [0.9, 0.3, 1], UDDR: [1.1, 0.12, 2], Teat: [1.1, 0.12, 2],
      CW: [22, 8, 0], RE: [0.65, 0.2, 2], Fat: [0.005, 0.016, 3], Marb: [0.1, 0.12, 2],
      'charolais.TSI': [250, 21, 2],
    },
  },
  brahman: {
    weight: 2, codeLetters: 'BR', regNumberPrefix: '', firstRegNumber: 9_400_000, gestationDays: 292,
    traits: {
      CED: [5, 2.5, 1], BW: [1.5, 1.8, 1], WW: [17, 8, 0], YW: [28, 13, 0], Milk: [5, 3.5, 0],
      SC: [0.3, 0.35, 2], CW: [8, 6, 1], RE: [0.1, 0.15, 2], Marb: [0.02, 0.06, 2],
      Shr: [-0.03, 0.12, 2],
    },
  },
  brangus: {
    weight: 2, codeLetters: 'BN', regNumberPrefix: 'R', firstRegNumber: 90_500_000, gestationDays: 286,
    traits: {
      CED: [4.5, 1.6, 1], BW: [0.6, 1.5, 1], WW: [25, 9, 0], YW: [47, 17, 0], Milk: [8, 3.5, 0],
      MWW: [20.5, 5.7, 0], CEM: [4, 1, 1], SC: [0.5, 0.35, 2], HP: [1.5, 1.2, 1], Stay: [1, 1.4, 1],
      MW: [12, 16, 0], RE: [0.35, 0.2, 2], Marb: [0.05, 0.14, 2], Fat: [-0.02, 0.018, 3],
      'brangus.Fertility': [1.2, 1, 2], 'brangus.Terminal': [1.6, 1.1, 2],
    },
  },
  gelbvieh: {
    weight: 2, codeLetters: 'GV', regNumberPrefix: 'AMGV', firstRegNumber: 9_600_000, gestationDays: 284,
    traits: {
      CED: [12, 3, 0], BW: [0.3, 1.9, 1], WW: [68, 9, 0], YW: [101, 15, 0], Milk: [22, 4.5, 0],
      MWW: [56, 6.4, 0], CEM: [6, 2.2, 0], HP: [6, 3, 1], Pg30: [2, 1.8, 1], Stay: [15, 3, 0],
      YG: [-0.24, 0.1, 2], CW: [26, 11, 0], RE: [0.62, 0.2, 2], Marb: [0.22, 0.18, 2],
      'gelbvieh.FPI': [75, 9, 2], 'gelbvieh.EPI': [105, 18, 2], 'gelbvieh.Cow': [110, 22, 2],
    },
  },
  limousin: {
    weight: 2, codeLetters: 'LM', regNumberPrefix: 'NPM', firstRegNumber: 9_700_000, gestationDays: 288,
    traits: {
      CED: [11, 3, 0], BW: [1.2, 1.8, 1], WW: [66, 9, 0], YW: [98, 15, 0], Milk: [22, 4, 0],
      MWW: [55, 6, 0], CEM: [6, 2, 0], SC: [0.7, 0.3, 2], Stay: [14, 3, 0], Doc: [13, 3, 0],
      YG: [-0.4, 0.14, 2], CW: [22, 12, 0], RE: [0.9, 0.22, 2], Marb: [-0.05, 0.22, 2],
      Fat: [-0.08, 0.03, 2], 'limousin.TPI': [120, 20, 2], 'limousin.G': [12, 8, 2],
    },
  },
};
