import type { ReactNode } from 'react';

import { ProGate } from '@/components/billing/pro-gate';
import { HealthTrends } from '@/components/trends/health-trends';

export default function TrendsScreen(): ReactNode {
  return (
    <ProGate feature="healthTrends">
      <HealthTrends />
    </ProGate>
  );
}
