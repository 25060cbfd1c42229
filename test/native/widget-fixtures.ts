import type { WidgetSnapshot, WidgetWeek } from '@/lib/domain/widget-snapshot';

/** "Heel-to-toe walk", logged on 2 of its 3 days in the week of `NOW`. */
export function buildWidgetSnapshot(week: Partial<WidgetWeek> = {}): WidgetSnapshot {
  return {
    paletteKey: 'sunrise',
    isSetupComplete: true,
    week: {
      weekStart: '2027-01-11',
      actionKey: 'heel-to-toe-walk',
      isDone: false,
      loggedWeekdays: [0, 2],
      isCheckInDue: false,
      ...week,
    },
  };
}

/** One snapshot for each appearance of a widget at `NOW`. */
export const WIDGET_SNAPSHOTS = {
  notSetUp: { paletteKey: 'sunrise', isSetupComplete: false, week: null },
  active: buildWidgetSnapshot(),
  checkInDue: buildWidgetSnapshot({ isCheckInDue: true }),
  done: buildWidgetSnapshot({ isDone: true, loggedWeekdays: [0, 2, 3] }),
  newWeek: buildWidgetSnapshot({ weekStart: '2027-01-04', isDone: true }),
  neutral: { paletteKey: 'sunrise', isSetupComplete: true, week: null },
} satisfies Record<string, WidgetSnapshot>;

export interface WidgetNode {
  type: string;
  props: Record<string, any>;
  children?: WidgetNode[];
}

/** Lists `node` and its descendants. Android trees have `children`, iOS trees `props.children`. */
export function listNodes(node: WidgetNode): WidgetNode[] {
  const children = [node.children ?? node.props.children].flat().filter(Boolean);
  return [node, ...children.flatMap(listNodes)];
}

/** Lists the texts of a widget tree, without the weekday initials. */
export function listTexts(root: WidgetNode): string[] {
  return listNodes(root)
    .map(({ props }) => props.text ?? props.title ?? '')
    .filter((text) => text.length > 1);
}
