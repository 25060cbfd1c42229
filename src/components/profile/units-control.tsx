import type { ReactNode } from 'react';

import { Column } from '@/components/ui/column';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import type { UnitSystem } from '@/lib/content/taxonomy';

const UNIT_OPTIONS: SegmentOption<UnitSystem>[] = [
  { value: 'imperial', label: 'Miles and lb' },
  { value: 'metric', label: 'Km and kg' },
];

export function UnitsControl(props: {
  value: UnitSystem;
  onChange: (units: UnitSystem) => void;
}): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="bodyStrong">Units</Text>
      <SegmentedControl label="Units" options={UNIT_OPTIONS} {...props} />
    </Column>
  );
}
