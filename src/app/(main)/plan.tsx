import type { ReactNode } from 'react';

import { ProGate } from '@/components/billing/pro-gate';
import { WeeklyPlan } from '@/components/plan/weekly-plan';

export default function PlanScreen(): ReactNode {
  return (
    <ProGate feature="weeklyPlan">
      <WeeklyPlan />
    </ProGate>
  );
}
