import type { DataScope, UserData } from '@/src/domain/backup/userData';
import { parseLocalTime } from '@/src/domain/localTime';
import { sumStraws } from '@/src/domain/tanks/inventory';
import type { backup } from '@/src/i18n/en/backup';
import type { PlanText } from '@/src/i18n/planText';

import { describeBatch, describeLocation } from '../../tanks/descriptions';

/** One row of a preview. `key` identifies the item in both the local and the target data. */
export interface PreviewItem {
  key: string;
  title: string;
  details: (string | false)[];
}

interface ItemLister {
  group: keyof typeof backup.groups;
  listItems: (data: UserData, text: PlanText) => PreviewItem[];
}

const ALL_DATA_LISTERS: ItemLister[] = [
  {
    group: 'tanks',
    listItems: ({ tanks, lines }, { t }) =>
      tanks.map(({ id, name }) => {
        const count = sumStraws(lines.filter((line) => line.tankId === id));
        return { key: id, title: name, details: [t('tanks.strawCount', { count })] };
      }),
  },
  {
    group: 'plans',
    listItems: ({ plans }, { describeHerd, formatter }) =>
      plans.map((plan) => ({
        key: plan.id,
        title: plan.name,
        details: [describeHerd(plan), formatter.formatDate(parseLocalTime(plan.breedingAt))],
      })),
  },
  {
    group: 'protocols',
    listItems: ({ protocols }) =>
      protocols.map(({ id, name }) => ({ key: id, title: name, details: [] })),
  },
  {
    group: 'favorites',
    listItems: ({ favorites }) =>
      favorites.map(({ bullId, bullLabel, note }) => ({
        key: bullId,
        title: bullLabel,
        details: [note],
      })),
  },
  {
    group: 'searches',
    listItems: ({ savedSearches }) =>
      savedSearches.map(({ id, name }) => ({ key: id, title: name, details: [] })),
  },
  {
    group: 'settings',
    listItems: ({ settings }, { t }) =>
      settings.map(({ id }) => ({ key: id, title: t(`backup.settingNames.${id}`), details: [] })),
  },
];

const PLAN_LISTERS: ItemLister[] = [
  {
    group: 'plan',
    listItems: ({ plans }, { t, describeHerd, describeProtocol }) =>
      plans.map((plan) => ({
        key: plan.id,
        title: plan.name,
        details: [
          describeProtocol(plan.protocol),
          describeHerd(plan),
          plan.status === 'completed' && t('planner.status.completed'),
        ],
      })),
  },
  {
    group: 'schedule',
    listItems: ({ plans }, { describeStep, describeStepTime }) =>
      (plans[0]?.steps ?? []).map((step) => ({
        key: step.id,
        title: describeStep(step),
        details: [describeStepTime(step), step.note],
      })),
  },
  {
    group: 'sires',
    listItems: ({ sires, breedings }, { t, formatter }) => [
      ...sires.map(({ id, bullLabel, headCount, isSexed }) => ({
        key: id,
        title: bullLabel,
        details: [t('breeding.headCount', { count: headCount }), isSexed && t('tanks.line.sexed')],
      })),
      ...breedings.map(({ id, occurredAt, strawCount }) => ({
        key: id,
        title: t('breeding.recordedOn', { date: formatter.formatMonthDay(new Date(occurredAt)) }),
        details: [t('tanks.strawCount', { count: strawCount })],
      })),
    ],
  },
];

const TANK_LISTERS: ItemLister[] = [
  {
    group: 'straws',
    listItems: ({ lines }, { t }) =>
      lines
        .filter((line) => line.removedAt === null)
        .map((line) => ({
          key: line.id,
          title: line.bullLabel,
          details: [
            t('tanks.strawCount', { count: line.straws }),
            describeLocation(line, t),
            describeBatch(line, t),
          ],
        })),
  },
  {
    group: 'tank',
    listItems: ({ tanks, history }, { t }) =>
      tanks.flatMap((tank) => [
        {
          key: 'details',
          title: tank.name,
          details: [
            tank.location,
            t('backup.canisterCount', { count: tank.canisterCount }),
            t('backup.refillInterval', { count: tank.refillIntervalWeeks }),
          ],
        },
        {
          key: 'history',
          title: t('tanks.history.title'),
          details: [t('backup.entryCount', { count: history.length })],
        },
      ]),
  },
  {
    group: 'fills',
    listItems: ({ fills }, { formatter }) =>
      fills
        .filter((fill) => fill.removedAt === null)
        .map(({ id, filledOn, note }) => ({
          key: id,
          title: formatter.formatDate(parseLocalTime(filledOn)),
          details: [note],
        })),
  },
];

export const ITEM_LISTERS: Record<DataScope['kind'], ItemLister[]> = {
  all: ALL_DATA_LISTERS,
  plan: PLAN_LISTERS,
  tank: TANK_LISTERS,
};
