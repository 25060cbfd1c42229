import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { AreaDetail } from '@/components/areas/area-detail';
import { ProGate } from '@/components/billing/pro-gate';
import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { INDEX_AREAS } from '@/lib/content/taxonomy';
import { isOneOf } from '@/lib/domain/collections';

export default function AreaScreen(): ReactNode {
  const { area } = useLocalSearchParams();
  if (!isOneOf(INDEX_AREAS, area)) return <NotFoundScreen />;
  return (
    <ProGate feature="index">
      <AreaDetail area={area} />
    </ProGate>
  );
}
