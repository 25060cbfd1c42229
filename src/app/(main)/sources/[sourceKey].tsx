import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFoundScreen } from '@/components/shell/not-found-screen';
import { SourceDetail } from '@/components/sources/source-detail';
import { SOURCES } from '@/lib/content/sources';

export default function SourceScreen(): ReactNode {
  const { sourceKey } = useLocalSearchParams();
  const source = SOURCES.find(({ key }) => key === sourceKey);
  return source ? <SourceDetail source={source} /> : <NotFoundScreen />;
}
