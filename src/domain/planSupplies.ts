import type { Plan } from './plan';
import type { StepAction } from './stepActions';

interface SupplyRule {
  unit: 'dose' | 'insert' | 'patch';
  /** Each occurrence takes one unit per animal. */
  actions: StepAction[];
  /** Each occurrence takes at most one unit per animal, depending on heats. */
  conditionalActions?: StepAction[];
}

const SUPPLY_RULES = {
  gnrh: {
    unit: 'dose',
    actions: ['gnrh'],
    conditionalActions: ['gnrhIfNotBred', 'gnrhIfNotInHeat'],
  },
  pgf: { unit: 'dose', actions: ['pgf', 'secondPgf'], conditionalActions: ['pgfIfNotBred'] },
  cidr: { unit: 'insert', actions: ['cidrIn'] },
  device: { unit: 'insert', actions: ['deviceIn'] },
  estradiolBenzoate: { unit: 'dose', actions: ['estradiolBenzoate'] },
  estradiolCypionate: { unit: 'dose', actions: ['estradiolCypionate'] },
  heatPatch: { unit: 'patch', actions: ['heatPatch'] },
} satisfies Record<string, SupplyRule>;

export interface Supply {
  product: keyof typeof SUPPLY_RULES;
  unit: SupplyRule['unit'];
  quantity: number;
  isUpperBound: boolean;
}

export function calculateSupplies({ steps, headCount }: Plan): Supply[] {
  const planActions = steps.flatMap((step) => step.actions);
  const countActions = (actions: StepAction[] = []): number =>
    planActions.filter((action) => actions.includes(action)).length;

  return (Object.entries(SUPPLY_RULES) as [Supply['product'], SupplyRule][])
    .map(([product, { unit, actions, conditionalActions }]) => ({
      product,
      unit,
      quantity: headCount * (countActions(actions) + countActions(conditionalActions)),
      isUpperBound: countActions(conditionalActions) > 0,
    }))
    .filter((supply) => supply.quantity > 0);
}
