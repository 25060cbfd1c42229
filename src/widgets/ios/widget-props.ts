import type { ImageProps } from '@expo/ui/swift-ui';

import type { Domain } from '@/lib/content/taxonomy';
import { getWidgetContent, type WidgetContent } from '@/lib/domain/widget-content';
import type { WidgetSnapshot } from '@/lib/domain/widget-snapshot';
import { getWidgetColors, type WidgetColors } from '@/widgets/widget-colors';

type SymbolName = NonNullable<ImageProps['systemName']>;

const DOMAIN_SYMBOLS: Record<Domain, SymbolName> = {
  strength: 'dumbbell',
  balance: 'figure.taichi',
  walking: 'figure.walk',
  endurance: 'heart',
  recovery: 'moon',
  mind: 'brain',
  connection: 'person.2',
};

export interface IosWidgetEntry {
  content: WidgetContent;
  colors: WidgetColors;
  symbolName: SymbolName;
}

/**
 * A function with the 'widget' directive is serialized and runs in the widget extension. It can use
 * only its arguments and the unaliased names of @expo/ui, so all other values arrive as props.
 */
export interface IosWidgetProps {
  /** Absent while WidgetKit draws its redacted placeholder. */
  entry?: IosWidgetEntry;
}

function getSymbolName({ state, action }: WidgetContent): SymbolName {
  if (!action) return 'sunrise';
  return state === 'done' ? 'checkmark' : DOMAIN_SYMBOLS[action.domain];
}

export function getIosWidgetProps(snapshot: WidgetSnapshot, now: Date): IosWidgetProps {
  const content = getWidgetContent(snapshot, now);
  const colors = getWidgetColors(snapshot.paletteKey, content);
  return { entry: { content, colors, symbolName: getSymbolName(content) } };
}
