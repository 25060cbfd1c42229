import { File, Paths } from 'expo-file-system';
import { AppRegistry } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import { createNativeWidgetService } from '@/lib/services/widgets/native-widget-service.android';
import { NOW } from '@test/builders';

import { getPluginOptions } from './project';
import {
  buildWidgetSnapshot,
  listNodes,
  listTexts,
  WIDGET_SNAPSHOTS,
  type WidgetNode,
} from './widget-fixtures';

const mockFileTexts = new Map<string, string>();

// The library's native module. Its task registration and its tree builder are real.
jest.mock('react-native-android-widget/lib/commonjs/AndroidWidget', () => ({
  AndroidWidget: { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() },
}));
jest.mock('expo-file-system', () => ({
  Paths: {},
  File: class {
    name: string;
    constructor(_directory: unknown, name: string) {
      this.name = name;
    }
    get exists() {
      return mockFileTexts.has(this.name);
    }
    async text() {
      if (!this.exists) throw new Error(`ENOENT: ${this.name}`);
      return mockFileTexts.get(this.name);
    }
    write(text: string) {
      mockFileTexts.set(this.name, text);
    }
  },
}));

const WIDGET_NAME = getPluginOptions('react-native-android-widget').widgets[0].name;
const SIZES = {
  minimum: { width: 140, height: 64 },
  row: { width: 360, height: 100 },
  square: { width: 170, height: 210 },
  wide: { width: 360, height: 210 },
};

const nativeModule = jest.mocked(AndroidWidget);
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask');
const { publishSnapshot } = createNativeWidgetService();
const headlessTask = registerHeadlessTask.mock.calls[0][1]();

function addWidget(size = SIZES.wide) {
  nativeModule.getWidgetInfo.mockImplementation(async (name) =>
    name === WIDGET_NAME ? [{ widgetId: 1, ...size }] : [],
  );
}

function getDrawnTree(): WidgetNode {
  return nativeModule.drawWidgetById.mock.lastCall[0].light;
}

async function runPeriodicUpdate() {
  nativeModule.drawWidgetById.mockClear();
  await headlessTask({
    widgetAction: 'WIDGET_UPDATE',
    widgetName: WIDGET_NAME,
    widgetId: 1,
    ...SIZES.wide,
  });
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW });
  mockFileTexts.clear();
  nativeModule.drawWidgetById.mockClear();
  addWidget();
});

describe.each(Object.entries(SIZES))('the %s size', (_, size) => {
  beforeEach(() => addWidget(size));

  it.each([
    ['notSetUp', ['Keep doing what you love', 'Tap to start']],
    ['active', ['Heel-to-toe walk', '2 of 3 days']],
    ['checkInDue', ['Heel-to-toe walk', 'Check-in due']],
    ['done', ['Heel-to-toe walk', 'Done']],
    ['newWeek', ['A new week is here', 'Tap to check in']],
    ['neutral', ['Spryway', 'Tap to open']],
  ] as const)('builds the tree of the %s state', async (state, expectedTexts) => {
    await publishSnapshot(WIDGET_SNAPSHOTS[state], NOW);
    expect(listTexts(getDrawnTree())).toEqual(expect.arrayContaining([...expectedTexts]));
  });

  it('is a labeled link to the action', async () => {
    await publishSnapshot(WIDGET_SNAPSHOTS.active, NOW);
    expect(getDrawnTree().props).toMatchObject({
      accessibilityLabel: 'This week: Heel-to-toe walk. 2 of 3 days.',
      clickAction: 'OPEN_URI',
      clickActionData: { uri: 'spryway:///action/heel-to-toe-walk' },
    });
  });
});

it('gives a due check-in its own link in the wide size', async () => {
  await publishSnapshot(WIDGET_SNAPSHOTS.checkInDue, NOW);
  const uris = listNodes(getDrawnTree()).flatMap(({ props }) => props.clickActionData?.uri ?? []);
  expect(uris).toEqual(['spryway:///action/heel-to-toe-walk', 'spryway:///check-in']);
});

it('redraws the widget when the snapshot file cannot be written', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('ENOSPC');
  });
  await expect(publishSnapshot(WIDGET_SNAPSHOTS.neutral, NOW)).rejects.toThrow('ENOSPC');
  expect(listTexts(getDrawnTree())).toEqual(['Spryway', 'Tap to open']);
});

describe('the headless task', () => {
  it('draws the published snapshot', async () => {
    await publishSnapshot(WIDGET_SNAPSHOTS.active, NOW);
    await runPeriodicUpdate();
    expect(listTexts(getDrawnTree())).toEqual(['This week', 'Heel-to-toe walk', '2 of 3 days']);
  });

  it('shows a new-week prompt on Monday at 08:00 after an action done on Sunday', async () => {
    await publishSnapshot(WIDGET_SNAPSHOTS.done, new Date('2027-01-17T18:00:00'));
    jest.setSystemTime(new Date('2027-01-18T08:00:00'));
    await runPeriodicUpdate();
    expect(listTexts(getDrawnTree())).toEqual(['A new week is here', 'Tap to check in']);
  });

  it('shows the notSetUp state before the first launch', async () => {
    await runPeriodicUpdate();
    expect(listTexts(getDrawnTree())).toEqual(['Keep doing what you love', 'Tap to start']);
  });

  it.each([
    ['truncated JSON', '{"paletteKey":'],
    ['an unknown actionKey', JSON.stringify(buildWidgetSnapshot({ actionKey: 'removed' }))],
  ])('shows the neutral state for a file with %s', async (_, text) => {
    new File(Paths.document, 'widget-snapshot.json').write(text);
    await runPeriodicUpdate();
    expect(listTexts(getDrawnTree())).toEqual(['Spryway', 'Tap to open']);
  });
});
