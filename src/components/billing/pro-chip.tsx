import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/chip';

/** Marks content that the user's tier lacks. */
export function ProChip(): ReactNode {
  return <Chip icon={Lock} label="Pro" />;
}
