import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { ListCard } from '@/components/ui/list-card';
import { navigateToSource } from '@/components/ui/navigation';
import { getSource } from '@/lib/content/sources';

export function SourceCard({ sourceKey }: { sourceKey: string }): ReactNode {
  return (
    <ListCard
      icon={BookOpen}
      color="recovery"
      title="Where this comes from"
      subtitle={getSource(sourceKey).shortName}
      onPress={() => navigateToSource(sourceKey)}
    />
  );
}
