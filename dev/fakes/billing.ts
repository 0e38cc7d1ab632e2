import type { Billing, Plan, PlanResult } from '../../src/services/device/types';
import type { FakeControls } from './controls';

const STARTER_PLAN: Plan = {
  id: 'starter',
  name: 'Starter',
  priceLabel: 'Free',
  features: ['Invoices and payment links', 'Transfers and airtime', 'Email support'],
};

const GROWTH_PLAN: Plan = {
  id: 'growth',
  name: 'Growth',
  priceLabel: '$9.99 a month',
  features: ['Everything in Starter', 'Priority support', 'An account manager'],
};

export function createFakeBilling({ getSettings }: FakeControls): Billing {
  const offeredPlans = [STARTER_PLAN, GROWTH_PLAN];
  let currentPlan = STARTER_PLAN;

  async function getPlan(): Promise<PlanResult> {
    if (getSettings().billingResult === 'failed') throw new Error('billingResult is "failed"');
    return { currentPlan, offeredPlans };
  }

  return {
    getPlan,
    async purchase(planId) {
      const plan = offeredPlans.find(({ id }) => id === planId);
      if (!plan) throw new Error(`Unknown planId "${planId}"`);
      if (getSettings().billingResult === 'success') currentPlan = plan;
      return getPlan();
    },
    restore: getPlan,
  };
}
