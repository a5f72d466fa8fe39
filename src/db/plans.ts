import type { Plan, PlanStatus, PlanStep } from '@/src/domain/plan';
import type { SqlExecutor } from '@/src/services/database';

interface PlanRow extends Omit<Plan, 'protocol' | 'steps' | 'hasReminders'> {
  protocol: string;
  hasReminders: number;
}

interface StepRow extends Omit<PlanStep, 'actions' | 'isEdited'> {
  actions: string;
  isEdited: number;
}

// One statement, so a transaction cannot commit between reading a plan and reading its steps.
const SELECT_PLANS = `
  SELECT id, name, animal_group AS "group", head_count AS headCount, protocol,
    breeding_at AS breedingAt, status, has_reminders AS hasReminders, updated_at AS updatedAt,
    (
      SELECT json_group_array(json_object(
        'id', id, 'protocolStepIndex', protocol_step_index, 'at', at, 'actions', actions,
        'customAction', custom_action, 'note', note, 'isEdited', is_edited
      ) ORDER BY position)
      FROM plan_steps WHERE plan_id = plans.id
    ) AS steps
  FROM plans`;

function toPlan(row: PlanRow & { steps: string }): Plan {
  return {
    ...row,
    protocol: JSON.parse(row.protocol),
    hasReminders: row.hasReminders === 1,
    steps: (JSON.parse(row.steps) as StepRow[]).map((step) => ({
      ...step,
      actions: JSON.parse(step.actions),
      isEdited: step.isEdited === 1,
    })),
  };
}

/** Sorted by breeding time. */
export async function readPlans(executor: SqlExecutor): Promise<Plan[]> {
  const rows = await executor.getRows<PlanRow & { steps: string }>(
    `${SELECT_PLANS} ORDER BY breeding_at, id`,
  );
  return rows.map(toPlan);
}

export async function readPlan(executor: SqlExecutor, planId: string): Promise<Plan | null> {
  const [row] = await executor.getRows<PlanRow & { steps: string }>(
    `${SELECT_PLANS} WHERE id = ?`,
    [planId],
  );
  return row ? toPlan(row) : null;
}

/** Stores `plans` as given. It updates an existing row in place, so rows that refer to it remain. */
export async function upsertPlans(transaction: SqlExecutor, plans: Plan[]): Promise<void> {
  const parameters = [JSON.stringify(plans)];
  await transaction.run(
    `INSERT INTO plans (
       id, name, animal_group, head_count, protocol, breeding_at, status, has_reminders, updated_at
     )
     SELECT value ->> 'id', value ->> 'name', value ->> 'group', value ->> 'headCount',
       value -> 'protocol', value ->> 'breedingAt', value ->> 'status', value ->> 'hasReminders',
       value ->> 'updatedAt'
     FROM json_each(?) ORDER BY key
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, animal_group = excluded.animal_group,
       head_count = excluded.head_count, protocol = excluded.protocol,
       breeding_at = excluded.breeding_at, status = excluded.status,
       has_reminders = excluded.has_reminders, updated_at = excluded.updated_at`,
    parameters,
  );
  await transaction.run(
    "DELETE FROM plan_steps WHERE plan_id IN (SELECT value ->> 'id' FROM json_each(?))",
    parameters,
  );
  await transaction.run(
    `INSERT INTO plan_steps (
       plan_id, position, id, protocol_step_index, at, actions, custom_action, note, is_edited
     )
     SELECT item.value ->> 'id', step.key, step.value ->> 'id', step.value ->> 'protocolStepIndex',
       step.value ->> 'at', step.value -> 'actions', step.value ->> 'customAction',
       step.value ->> 'note', step.value ->> 'isEdited'
     FROM json_each(?) AS item, json_each(item.value, '$.steps') AS step`,
    parameters,
  );
}

export function upsertPlan(transaction: SqlExecutor, plan: Plan): Promise<void> {
  return upsertPlans(transaction, [plan]);
}

/** Changes the status only if it is `fromStatus`, and leaves `updatedAt` unchanged. */
export async function transitionPlanStatus(
  transaction: SqlExecutor,
  planId: string,
  fromStatus: PlanStatus,
  toStatus: PlanStatus,
): Promise<void> {
  await transaction.run('UPDATE plans SET status = ? WHERE id = ? AND status = ?', [
    toStatus,
    planId,
    fromStatus,
  ]);
}

/** The plan's calendar events remain until `deleteOrphanedEvents` runs. */
export async function deletePlan(transaction: SqlExecutor, planId: string): Promise<void> {
  await transaction.run('DELETE FROM plans WHERE id = ?', [planId]);
}
