import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/link-row';
import { ListCard } from '@/components/ui/list-card';
import { getSource } from '@/lib/content/sources';

function navigateToSource(sourceKey: string): void {
  router.navigate(`/sources/${sourceKey}`);
}

/** A row, for use inside a card, that opens the citation of `sourceKey`. */
export function SourceLink({ sourceKey, label }: { sourceKey: string; label?: string }): ReactNode {
  const { shortName } = getSource(sourceKey);
  return (
    <LinkRow
      icon={BookOpen}
      text={label ?? shortName}
      label={`${label ?? 'Source'}: ${shortName}`}
      onPress={() => navigateToSource(sourceKey)}
    />
  );
}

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
