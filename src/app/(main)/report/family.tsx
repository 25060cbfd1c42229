import type { ReactNode } from 'react';

import { ProGate } from '@/components/billing/pro-gate';
import { FamilyCardScreen } from '@/components/reports/family-card-screen';

export default function FamilyReportScreen(): ReactNode {
  return (
    <ProGate feature="familyCard">
      <FamilyCardScreen />
    </ProGate>
  );
}
