import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { LinkRow } from '@/components/ui/link-row';
import { navigateToSource } from '@/components/ui/navigation';
import { getSource } from '@/lib/content/sources';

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
