import type { EffortCategory } from '@/lib/domain/reports/effort';
import type { ColorToken } from '@/lib/theme/palettes';

export function getCategoryColor(category: EffortCategory): ColorToken {
  return category === 'measurement' ? 'textPrimary' : category;
}
