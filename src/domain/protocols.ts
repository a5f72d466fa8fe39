import type { Protocol, ProtocolStep } from './protocol';
import type { StepAction } from './stepActions';

function defineStep(dayOffset: number, hour: number, ...actions: StepAction[]): ProtocolStep {
  return { dayOffset, hour, minute: 0, actions, customAction: '', note: '' };
}

/** docs/protocols.md gives the sources and the review status of these times. */
export const PROTOCOLS: Protocol[] = [
  {
    id: 'co-synch-7-day-cows',
    name: '7-day CO-Synch + CIDR',
    groups: ['cows'],
    source: 'taskForce',
    aiWindow: { minHours: 60, maxHours: 66 },
    steps: [
      defineStep(-10, 17, 'gnrh', 'cidrIn'),
      defineStep(-3, 17, 'cidrOut', 'pgf'),
      defineStep(0, 8, 'timedAi', 'gnrh'),
    ],
  },
  {
    id: 'co-synch-7-day-heifers',
    name: '7-day CO-Synch + CIDR',
    groups: ['heifers'],
    source: 'taskForce',
    aiWindow: { minHours: 52, maxHours: 56 },
    steps: [
      defineStep(-9, 8, 'gnrh', 'cidrIn'),
      defineStep(-2, 8, 'cidrOut', 'pgf'),
      defineStep(0, 14, 'timedAi', 'gnrh'),
    ],
  },
  {
    id: 'co-synch-5-day-cows',
    name: '5-day CO-Synch + CIDR',
    groups: ['cows'],
    source: 'taskForce',
    aiWindow: { minHours: 70, maxHours: 74 },
    steps: [
      defineStep(-8, 8, 'gnrh', 'cidrIn'),
      defineStep(-3, 8, 'cidrOut', 'pgf'),
      defineStep(-3, 16, 'secondPgf'),
      defineStep(0, 8, 'timedAi', 'gnrh'),
    ],
  },
  {
    id: 'co-synch-5-day-heifers',
    name: '5-day CO-Synch + CIDR',
    groups: ['heifers'],
    source: 'taskForce',
    aiWindow: { minHours: 56, maxHours: 64 },
    steps: [
      defineStep(-7, 6, 'gnrh', 'cidrIn'),
      defineStep(-2, 6, 'cidrOut', 'pgf'),
      defineStep(-2, 14, 'secondPgf'),
      defineStep(0, 18, 'timedAi', 'gnrh'),
    ],
  },
  {
    id: 'synch-7-and-7-cows',
    name: '7 & 7 Synch',
    groups: ['cows'],
    source: 'taskForce',
    aiWindow: { minHours: 64, maxHours: 68 },
    steps: [
      defineStep(-17, 16, 'pgf', 'cidrIn'),
      defineStep(-10, 16, 'gnrh'),
      defineStep(-3, 16, 'cidrOut', 'pgf'),
      defineStep(0, 10, 'timedAi', 'gnrh'),
    ],
  },
  {
    id: 'synch-7-and-7-heifers',
    name: '7 & 7 Synch',
    groups: ['heifers'],
    source: 'taskForce',
    aiWindow: { minHours: 52, maxHours: 56 },
    steps: [
      defineStep(-16, 8, 'pgf', 'cidrIn'),
      defineStep(-9, 8, 'gnrh'),
      defineStep(-2, 8, 'cidrOut', 'pgf'),
      defineStep(0, 14, 'timedAi', 'gnrh'),
    ],
  },
  {
    id: 'cidr-pg-14-day-heifers',
    name: '14-day CIDR-PG',
    groups: ['heifers'],
    source: 'taskForce',
    aiWindow: { minHours: 64, maxHours: 68 },
    steps: [
      defineStep(-33, 16, 'cidrIn'),
      defineStep(-19, 16, 'cidrOut'),
      defineStep(-3, 16, 'pgf'),
      defineStep(0, 10, 'timedAi', 'gnrh'),
    ],
  },
  {
    id: 'mga-pg-heifers',
    name: 'MGA-PG',
    groups: ['heifers'],
    source: 'taskForce',
    aiWindow: { minHours: 70, maxHours: 74 },
    steps: [
      defineStep(-35, 8, 'mgaStart'),
      defineStep(-22, 8, 'mgaEnd'),
      defineStep(-3, 8, 'pgf'),
      defineStep(0, 8, 'timedAi', 'gnrh'),
    ],
  },
  {
    id: 'bos-indicus-5-day-cows',
    name: 'PG 5-day CIDR (Bos indicus)',
    groups: ['cows'],
    source: 'taskForce',
    aiWindow: { minHours: 64, maxHours: 68 },
    steps: [
      defineStep(-8, 16, 'pgf', 'cidrIn'),
      defineStep(-3, 16, 'cidrOut', 'pgf'),
      defineStep(0, 10, 'timedAi', 'gnrh'),
    ],
  },
  {
    id: 'split-time-14-day-heifers',
    name: '14-day CIDR-PG, split-time AI',
    groups: ['heifers'],
    source: 'taskForce',
    aiWindow: { minHours: 64, maxHours: 68 },
    steps: [
      defineStep(-33, 16, 'cidrIn'),
      defineStep(-19, 16, 'cidrOut'),
      defineStep(-3, 16, 'pgf', 'heatPatch'),
      defineStep(0, 10, 'timedAiIfInHeat'),
      defineStep(1, 10, 'remainingAi', 'gnrhIfNotInHeat'),
    ],
  },
  {
    id: 'select-synch-cidr-tai',
    name: 'Select Synch + CIDR and timed AI',
    groups: ['cows', 'heifers'],
    source: 'taskForce',
    aiWindow: { minHours: 72, maxHours: 84 },
    steps: [
      defineStep(-10, 8, 'gnrh', 'cidrIn'),
      defineStep(-3, 8, 'cidrOut', 'pgf', 'heatDetectionStart'),
      defineStep(0, 14, 'timedAiIfNotBred', 'gnrhIfNotBred'),
    ],
  },
  {
    id: 'select-synch-cows',
    name: 'Select Synch',
    groups: ['cows'],
    source: 'taskForce',
    aiWindow: null,
    steps: [
      defineStep(-6, 8, 'gnrh'),
      defineStep(0, 8, 'heatDetectionStart'),
      defineStep(1, 8, 'pgfIfNotBred'),
      defineStep(7, 8, 'heatDetectionEnd'),
    ],
  },
  {
    id: 'select-synch-cidr-cows',
    name: 'Select Synch + CIDR',
    groups: ['cows'],
    source: 'taskForce',
    aiWindow: null,
    steps: [
      defineStep(-7, 8, 'gnrh', 'cidrIn'),
      defineStep(0, 8, 'cidrOut', 'pgf', 'heatDetectionStart'),
      defineStep(6, 8, 'heatDetectionEnd'),
    ],
  },
  {
    id: 'cidr-pg-7-day-heifers',
    name: '7-day CIDR-PG',
    groups: ['heifers'],
    source: 'taskForce',
    aiWindow: null,
    steps: [
      defineStep(-7, 8, 'cidrIn'),
      defineStep(0, 8, 'cidrOut', 'pgf', 'heatDetectionStart'),
      defineStep(6, 8, 'heatDetectionEnd'),
    ],
  },
  {
    id: 'estradiol-8-day-heifers',
    name: 'Estradiol + progesterone, 8-day',
    groups: ['heifers'],
    source: 'veiga',
    aiWindow: { minHours: 50, maxHours: 53 },
    steps: [
      defineStep(-10, 8, 'estradiolBenzoate', 'deviceIn'),
      defineStep(-2, 8, 'deviceOut', 'pgf', 'estradiolCypionate'),
      defineStep(0, 12, 'timedAi'),
    ],
  },
];
