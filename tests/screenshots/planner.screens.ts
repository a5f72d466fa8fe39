import { test } from './support/fixtures';
import { PlannerDriver } from '../e2e/support/plannerDriver';

const NOW = '2027-05-10T09:00:00-05:00';
const SPRING_COWS = {
  group: 'cows',
  protocolId: 'co-synch-7-day-cows',
  name: 'Spring cows',
  headCount: '80',
  date: '2027-05-15',
} as const;

test('planner form', async ({ app, page, t, capture }) => {
  const planner = new PlannerDriver(page, t);
  const scrollToEnd = () => page.getByText(t('planner.schedule.addStep')).scrollIntoViewIfNeeded();
  await app.openWithCatalog({ now: NOW });
  await planner.openTab();
  await capture('empty');
  await planner.pressButton(t('planner.empty.create'));
  await capture('form-group');
  await planner.chooseGroup('heifers');
  await capture('form-protocols');
  await page.getByText(t('planner.protocols.estradiol')).evaluate((node) => node.scrollIntoView());
  await capture('form-protocols-end');
  await planner.chooseProtocol('co-synch-5-day-heifers');
  await planner.pressButton(t('planner.form.save'));
  await capture('form-errors');
  await page.clock.fastForward(10_000);
  await planner.enterDetails('Replacement heifers', '35');
  await planner.pickDate(t('planner.form.timedAi.date'), '2027-05-14');
  await capture('form-past');
  await planner.pickDate(t('planner.form.timedAi.date'), '2027-05-24');
  await planner.pickDate(t('planner.form.timedAi.time'), '15:00');
  await scrollToEnd();
  await capture('form-night');
  await planner.pressButton(t('planner.schedule.addStep'));
  await planner.pressButton(t('planner.step.save'));
  await capture('step-add');
});

test('planner plan', async ({ app, page, t, capture }) => {
  const planner = new PlannerDriver(page, t);
  const openStep = (action: 'cidrOut' | 'timedAi') =>
    page
      .getByTestId('step-row')
      .filter({ hasText: t(`planner.actions.${action}`) })
      .last()
      .click();
  await app.openWithCatalog({ now: NOW });
  await planner.openTab();
  await planner.pressButton(t('planner.empty.create'));
  await planner.submitPlan(SPRING_COWS);
  await capture('plan');
  await app.callFakes((fakes) => fakes.calendar.setPermission('denied'));
  await app.callFakes((fakes) => fakes.reminders.setPermission('denied'));
  await page.getByRole('switch').click();
  await planner.pressButton(t('planner.calendar.add'));
  await capture('plan-denied');
  await app.callFakes((fakes) => fakes.calendar.setPermission('granted'));
  await planner.pressButton(t('planner.calendar.add'));
  await page.getByText(t('planner.calendar.exported')).waitFor();
  await page.getByText(t('planner.calendar.exported')).waitFor({ state: 'hidden' });
  await planner.pressButton(t('common.share'));
  await capture('share');
  await planner.pressButton(t('common.close'));
  await planner.pressButton(t('common.moreActions'));
  await capture('menu');
  await planner.pressButton(t('planner.protocols.saveTitle'));
  await capture('save-protocol');
  await planner.pressButton(t('common.close'));

  await openStep('cidrOut');
  await planner.pickDate(t('planner.step.date'), '2027-05-03');
  await planner.pressButton(t('planner.step.save'));
  await capture('step-out-of-order');
  await planner.pickDate(t('planner.step.date'), '2027-05-12');
  await planner.pickDate(t('planner.step.time'), '08:00');
  await app.callFakes((fakes) => fakes.calendar.failNext('createEvent'));
  await planner.pressButton(t('planner.step.save'));
  await capture('step-confirm');
  await planner.pressButton(t('planner.timing.confirm'));
  await page.getByText(t('planner.calendar.outOfDate')).waitFor();
  await capture('plan-outside-window');
  await openStep('timedAi');
  await planner.pickDate(t('planner.step.time'), '06:00');
  await planner.pressButton(t('planner.step.save'));
  await capture('past-steps');
  await planner.pressButton(t('common.close'));
  await planner.pressButton(t('common.close'));
  await planner.pressButton(t('common.discard.confirm'));
  await planner.goBack();

  await planner.pressButton(t('planner.newPlan'));
  await planner.submitPlan({
    group: 'heifers',
    protocolId: 'estradiol-8-day-heifers',
    name: 'Replacement heifers',
    headCount: '35',
    date: '2027-04-20',
  });
  await capture('plan-completed');
  await planner.goBack();
  await planner.pressButton(t('planner.newPlan'));
  await planner.submitPlan({
    group: 'cows',
    protocolId: 'select-synch-cidr-tai',
    name: 'Late calvers from the north river pasture',
    headCount: '1200',
    date: '2027-06-05',
  });
  await capture('plan-heat-detection');
  await page.getByText(t('planner.cautions.doses')).scrollIntoViewIfNeeded();
  await capture('plan-end');
  await planner.goBack();
  await capture('list');
  await app.callFakes((fakes) => fakes.reminders.openReminder({ kind: 'plan', id: 'deleted' }));
  await capture('plan-missing');
});
