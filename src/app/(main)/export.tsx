import type { ReactNode } from 'react';

import { ProGate } from '@/components/billing/pro-gate';
import { ExportScreen } from '@/components/export/export-screen';

export default function ExportRoute(): ReactNode {
  return (
    <ProGate feature="export">
      <ExportScreen />
    </ProGate>
  );
}
