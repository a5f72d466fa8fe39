import { fireEvent, screen } from '@testing-library/react-native';

import { upsertPlan } from '@/src/db/plans';
import type { Plan } from '@/src/domain/plan';

import { openTab, pressButton, renderApp } from './renderApp';

/** Launches the app with no catalog and no connection, on the Planner tab. */
export async function renderPlanner(plans: Plan[] = []) {
  const app = await renderApp({
    state: 'skipped',
    prepare: async ({ userDatabase, services }) => {
      services.network.setState('offline');
      for (const plan of plans) await upsertPlan(userDatabase, plan);
    },
  });
  await openTab('planner');
  return app;
}

export async function renderPlan(plan: Plan) {
  const app = await renderPlanner([plan]);
  fireEvent.press(await screen.findByTestId('plan-name'));
  await screen.findByRole('heading', { name: plan.name });
  return app;
}

export async function pressMenuAction(name: string) {
  await pressButton('More actions');
  await pressButton(name);
}

export function getStepTimes() {
  return screen.getAllByTestId('step-time').map((element) => element.props.children);
}
