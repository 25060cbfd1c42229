import { fireEvent, screen } from '@testing-library/react-native';

import { answerSafetyQuestions } from '@test/flows';
import {
  advanceTime,
  enterText,
  pressAndroidBack,
  pressButton,
  pressControl,
  pressTwice,
  renderApp,
  setAppActive,
} from '@test/render-app';
import { createUser, readAllTables } from '@test/test-runtime';

let app;

const readResults = () => readAllTables(app.runtime).check_results;
const listSpokenTexts = () => app.services.cues.speak.mock.calls.map(([text]) => text);

async function openInstructions(type, { isScreenReaderEnabled = false } = {}) {
  const runtime = await createUser({ checkIn: {} });
  runtime.services.screenReader.isEnabled.mockResolvedValue(isScreenReaderEnabled);
  app = await renderApp(runtime, `/checks/${type}`);
  await pressButton('Continue');
  await advanceTime(1);
}

async function runTrial(seconds) {
  await pressButton('Start the timer');
  await advanceTime((5 + seconds) * 1000);
}

it('shows the emergency signs for a "yes" in the safety step', async () => {
  app = await renderApp(await createUser(), '/checks/grip');
  await answerSafetyQuestions({ chestPain: true });
  await pressButton('Continue');
  expect(app.getPathname()).toBe('/safety/emergency');
});

it('ignores the second tap of a double tap when it lands on the next step', async () => {
  await openInstructions('chairStand');
  await advanceTime(250);
  fireEvent.press(screen.getByRole('button', { name: 'Start' }));
  expect(screen.getByRole('heading', { name: 'How to do it' })).toBeOnTheScreen();
});

it('reads the instructions aloud', async () => {
  await openInstructions('chairStand');
  expect(listSpokenTexts()).toEqual([expect.stringContaining('Cross your arms on your chest')]);
});

it('gives the cues to the screen reader instead of speaking over it', async () => {
  await openInstructions('chairStand', { isScreenReaderEnabled: true });
  await pressButton('Start');
  await advanceTime(6000);
  expect(app.services.screenReader.announce).toHaveBeenCalledWith('Go.');
  expect(listSpokenTexts()).toEqual([]);
});

describe('a running chair stand', () => {
  beforeEach(async () => {
    await openInstructions('chairStand');
    await pressButton('Start');
    await advanceTime(8000);
  });

  it('speaks its cues in order', async () => {
    await advanceTime(30_000);
    expect(listSpokenTexts().slice(1)).toEqual([
      'Get ready.',
      'Go.',
      'Halfway.',
      'Stop. Time is up.',
    ]);
  });

  it('plays its tones in order', async () => {
    await advanceTime(30_000);
    expect(app.services.cues.playTone.mock.calls.flat()).toEqual([
      'tick',
      'tick',
      'tick',
      'start',
      'end',
    ]);
  });

  it('keeps the screen awake until the time is up', async () => {
    await advanceTime(30_000);
    expect(app.services.setKeepAwake.mock.calls.flat()).toEqual([true, false]);
  });

  it('takes the elapsed time from the clock, not from the tick count', async () => {
    app.services.clock.offsetMs += 10_000;
    await advanceTime(100);
    expect(screen.getByRole('timer', { name: '17 seconds left' })).toBeOnTheScreen();
  });

  describe.each([
    ['Stop', () => pressButton('Stop')],
    ['backgrounding', () => setAppActive(app.services, false)],
    ['Android Back', pressAndroidBack],
  ])('after %s', (_, interruptCheck) => {
    beforeEach(async () => {
      Object.values(app.services.cues).forEach((mock) => mock.mockClear());
      await interruptCheck();
      await advanceTime(40_000);
    });

    it('is discarded', () => {
      expect(screen.getByText(/stopped and nothing was saved/)).toBeOnTheScreen();
      expect(readResults()).toEqual([]);
    });

    it('ends its cues', () => {
      expect(app.services.cues.stop).toHaveBeenCalled();
      expect([...listSpokenTexts(), ...app.services.cues.playTone.mock.calls]).toEqual([]);
    });
  });
});

describe('entry of a result measured elsewhere', () => {
  beforeEach(async () => {
    await openInstructions('chairStand');
    await pressButton('I already have a result');
  });

  it('names the valid range', async () => {
    enterText('Number of stands', '41');
    await pressButton('Save result');
    expect(screen.getByText('Enter a whole number from 0 to 40.')).toBeOnTheScreen();
  });

  it('saves once for a double tap', async () => {
    enterText('Number of stands', '12');
    await pressTwice('Save result');
    expect(readResults()).toHaveLength(1);
  });

  it('keeps the value when the save fails, so that a retry saves it', async () => {
    enterText('Number of stands', '12');
    app.services.storage.mode = 'failToSave';
    await pressButton('Save result');
    app.services.storage.mode = 'work';
    await pressButton('Save result');
    expect(readResults()).toMatchObject([{ value: 12 }]);
  });
});

it.each([
  [['Yes', 'Yes', 'No'], 2],
  [['Yes', 'Yes', 'Yes', 'Yes'], 4],
])('ends the balance check after %j with %d stages', async (answers, stagesPassed) => {
  await openInstructions('balance4');
  await pressButton('Start');
  for (const answer of answers) {
    await runTrial(10.1);
    await pressButton(new RegExp(`^${answer},`));
  }
  await pressButton('Save result');
  expect(readResults()).toMatchObject([{ type: 'balance4', stagesPassed }]);
});

describe('the single-leg stand', () => {
  beforeEach(async () => {
    await openInstructions('singleLeg');
    await pressButton('Start');
    await runTrial(12.3);
    await pressButton('My foot is down');
  });

  it('ends a timing with Magic Tap and keeps it', async () => {
    await runTrial(8);
    fireEvent(screen.getByRole('timer'), 'activate');
    await pressButton('Save result');
    expect(readResults()).toMatchObject([{ value: 12.3, valueRight: 8 }]);
  });

  it('saves a corrected time', async () => {
    await runTrial(61);
    enterText('Left leg (seconds)', '10,5');
    await pressButton('Save result');
    expect(readResults()).toMatchObject([{ value: 10.5, valueRight: 60 }]);
  });
});

it.each([
  ['lb', 27.22],
  ['kg', 60],
])('stores a grip of 60 %s as %d kg', async (unit, value) => {
  await openInstructions('grip');
  await pressButton('Enter my result');
  await pressControl('radio', unit);
  enterText('Grip strength', '60');
  await pressButton('Save result');
  expect(readResults()).toMatchObject([{ type: 'grip', value }]);
});

it('records "I can’t do this safely"', async () => {
  await openInstructions('balance4');
  await pressButton('I can’t do this safely');
  await pressButton('Skip it for now');
  expect(readResults()).toMatchObject([{ unable: true }]);
});
