import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';

import type { AnimalGroup } from '@/src/domain/protocol';

import { pressButton } from './buttons';

interface PlanInput {
  group: AnimalGroup;
  protocolId: string;
  name: string;
  headCount: string;
  date: string;
}

export class PlannerDriver {
  constructor(
    private readonly page: Page,
    private readonly t: TFunction,
  ) {}

  pressButton(name: string) {
    return pressButton(this.page, name);
  }

  openTab() {
    return this.page.getByRole('tab', { name: this.t('common.tabs.planner') }).click();
  }

  goBack() {
    return this.pressButton(this.t('common.back'));
  }

  chooseGroup(group: AnimalGroup) {
    return this.page.getByRole('radio', { name: this.t(`planner.groups.${group}`) }).click();
  }

  chooseProtocol(protocolId: string) {
    const name = this.t(`planner.protocolNames.${protocolId}`, { defaultValue: protocolId });
    return this.page.getByRole('radio', { name }).first().click();
  }

  async pickDate(label: string, text: string) {
    await this.page.getByRole('button', { name: label, exact: true }).click();
    await this.page.getByTestId('date-picker-input').fill(text);
    await this.page.getByRole('button', { name: this.t('common.done'), exact: true }).click();
  }

  async enterDetails(name: string, headCount: string) {
    await this.page.getByLabel(this.t('planner.form.name')).fill(name);
    await this.page.getByLabel(this.t('planner.form.headCount')).fill(headCount);
  }

  /** Fills in the open form for a protocol with timed AI, and saves it. */
  async submitPlan({ group, protocolId, name, headCount, date }: PlanInput) {
    await this.chooseGroup(group);
    await this.chooseProtocol(protocolId);
    await this.enterDetails(name, headCount);
    await this.pickDate(this.t('planner.form.timedAi.date'), date);
    await this.pressButton(this.t('planner.form.save'));
    await this.page.getByRole('heading', { name }).waitFor();
  }
}
