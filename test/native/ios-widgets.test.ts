import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { WidgetSnapshot } from '@/lib/domain/widget-snapshot';
import { createNativeWidgetService } from '@/lib/services/widgets/native-widget-service.ios';
import { NOW } from '@test/builders';

import { createIosWidgetRuntime, EXPO_WIDGETS_ROOT } from './ios-widget-runtime';
import { getPluginOptions } from './project';
import { listNodes, listTexts, WIDGET_SNAPSHOTS, type WidgetNode } from './widget-fixtures';

type Timeline = { date: Date; props: object }[];

/** What the native module would store in the App Group, by widget name. */
const mockStoredWidgets: Record<string, { layoutSource: string; timeline: Timeline }> = {};

jest.mock('expo-widgets', () => ({
  createWidget: (name: string, layoutSource: string) => ({
    updateTimeline: (timeline: Timeline) => (mockStoredWidgets[name] = { layoutSource, timeline }),
  }),
}));
// The layouts receive these names from the extension's runtime, not from their imports.
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));

const FAMILIES = [
  'systemSmall',
  'systemMedium',
  'accessoryCircular',
  'accessoryRectangular',
  'accessoryInline',
];
const STATE_LABELS = [
  ['notSetUp', 'Tap to start.'],
  ['active', 'Heel-to-toe walk. 2 of 3 days.'],
  ['checkInDue', 'Your weekly check-in is due.'],
  ['done', 'Heel-to-toe walk. Done.'],
  ['newWeek', 'A new week is here.'],
  ['neutral', 'Spryway. Tap to open.'],
] as const;

const { publishSnapshot } = createNativeWidgetService();
let runtime: ReturnType<typeof createIosWidgetRuntime>;

beforeAll(() => {
  runtime = createIosWidgetRuntime();
});

/** Returns what is stored for the widget that app.json declares for `family`. */
function getStoredWidget(family: string) {
  const { widgets } = getPluginOptions('expo-widgets');
  return mockStoredWidgets[widgets.find(({ ios }) => ios.supportedFamilies.includes(family)).name];
}

/** Renders the timeline entry that WidgetKit shows at `date`. */
function renderStoredWidget(widgetFamily: string, date: Date, widgetRenderingMode = 'fullColor') {
  const { layoutSource, timeline } = getStoredWidget(widgetFamily);
  const { props } = timeline.findLast((entry) => entry.date <= date);
  return runtime.renderLayout(layoutSource, props, { widgetFamily, widgetRenderingMode });
}

async function renderSnapshot(family: string, snapshot: WidgetSnapshot) {
  await publishSnapshot(snapshot, NOW);
  return renderStoredWidget(family, NOW);
}

function listModifiers(root: WidgetNode, modifierType: string) {
  return listNodes(root)
    .flatMap(({ props }) => props.modifiers ?? [])
    .filter(({ $type }) => $type === modifierType);
}

/** The extension draws nothing for a view type that DynamicView.swift has no case for. */
function listUnsupportedViewTypes(root: WidgetNode) {
  const source = readFileSync(
    path.join(EXPO_WIDGETS_ROOT, 'ios/Widgets/DynamicView.swift'),
    'utf8',
  );
  return listNodes(root)
    .map(({ type }) => type)
    .filter((type) => !source.includes(`case "${type}":`));
}

describe.each(FAMILIES)('%s', (family) => {
  it.each(STATE_LABELS)('labels the %s state', async (state, expectedText) => {
    const root = await renderSnapshot(family, WIDGET_SNAPSHOTS[state]);
    const labels = listModifiers(root, 'accessibilityLabel').map(({ label }) => label);
    expect(labels).toContainEqual(expect.stringContaining(expectedText));
  });

  it.each(Object.entries(WIDGET_SNAPSHOTS))(
    'uses only supported views in the %s state',
    async (_, snapshot) => {
      expect(listUnsupportedViewTypes(await renderSnapshot(family, snapshot))).toEqual([]);
    },
  );

  it('opens the action', async () => {
    const root = await renderSnapshot(family, WIDGET_SNAPSHOTS.active);
    expect(listModifiers(root, 'widgetURL')).toMatchObject([
      { url: 'spryway:///action/heel-to-toe-walk' },
    ]);
  });

  it('has the container background that WidgetKit requires', async () => {
    const root = await renderSnapshot(family, WIDGET_SNAPSHOTS.active);
    expect(listModifiers(root, 'containerBackground')).toMatchObject([{ container: 'widget' }]);
  });

  it('renders the placeholder, which has no props', async () => {
    await publishSnapshot(WIDGET_SNAPSHOTS.active, NOW);
    const root = runtime.renderLayout(
      getStoredWidget(family).layoutSource,
      {},
      { widgetFamily: family },
    );
    expect(listTexts(root)).toEqual(['Spryway']);
  });
});

it.each([
  ['systemSmall', 'active', ['This week', 'Heel-to-toe walk', '2 of 3 days']],
  ['systemSmall', 'checkInDue', ['Check-in due', 'Heel-to-toe walk', '2 of 3 days']],
  ['systemMedium', 'checkInDue', ['This week', 'Heel-to-toe walk', '2 of 3 days', 'Check-in due']],
  ['systemMedium', 'neutral', ['Spryway', 'Tap to open']],
  ['accessoryRectangular', 'checkInDue', ['Heel-to-toe walk', '2 of 3 days', 'Check-in due']],
  ['accessoryInline', 'done', ['Done: Heel-to-toe walk']],
] as const)('%s shows the texts of the %s state', async (family, state, expectedTexts) => {
  expect(listTexts(await renderSnapshot(family, WIDGET_SNAPSHOTS[state]))).toEqual(expectedTexts);
});

it('fills the circular gauge by the logged days', async () => {
  const root = await renderSnapshot('accessoryCircular', WIDGET_SNAPSHOTS.active);
  expect(listNodes(root).find(({ type }) => type === 'GaugeView')?.props.value).toBeCloseTo(0.667);
});

it('gives a due check-in its own link in systemMedium', async () => {
  const root = await renderSnapshot('systemMedium', WIDGET_SNAPSHOTS.checkInDue);
  const link = listNodes(root).find(({ type }) => type === 'LinkView');
  expect(link?.props.destination).toBe('spryway:///check-in');
});

it('draws no opaque shape behind the text on a tinted Home Screen', async () => {
  await publishSnapshot(WIDGET_SNAPSHOTS.neutral, NOW);
  const nodes = listNodes(renderStoredWidget('systemSmall', NOW, 'accented'));
  expect(nodes.filter(({ type }) => /Rectangle|Ellipse|Circle/.test(type))).toEqual([]);
});

it.each(Object.entries(WIDGET_SNAPSHOTS))(
  'stores no nullish value in UserDefaults for the %s state',
  async (_, snapshot) => {
    await publishSnapshot(snapshot, NOW);
    const json = JSON.stringify(
      getStoredWidget('systemSmall').timeline,
      (_key, value) => value ?? null,
    );
    expect(json).not.toContain('null');
  },
);

it('shows a new-week prompt on Monday at 08:00 after an action done on Sunday', async () => {
  await publishSnapshot(WIDGET_SNAPSHOTS.done, new Date('2027-01-17T18:00:00'));
  const root = renderStoredWidget('systemSmall', new Date('2027-01-18T08:00:00'));
  expect(listTexts(root)).toEqual(['A new week is here', 'Tap to check in']);
});

it('dates the new-week entry at local midnight across a daylight saving change', async () => {
  await publishSnapshot(WIDGET_SNAPSHOTS.active, new Date('2027-03-13T12:00:00'));
  expect(getStoredWidget('systemSmall').timeline[1].date).toEqual(new Date('2027-03-15T00:00:00'));
});
