import type { ReactNode } from 'react';

import { AreaOverview } from '@/components/areas/area-overview';
import { ProGate } from '@/components/billing/pro-gate';

export default function AreasScreen(): ReactNode {
  return (
    <ProGate feature="index">
      <AreaOverview />
    </ProGate>
  );
}
