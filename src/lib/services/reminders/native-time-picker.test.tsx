import { render } from '@testing-library/react-native';

import { ThemeProvider } from '@/lib/theme/theme';

import { DialogTimePicker, InlineTimePicker } from './native-time-picker';
import type { TimePickerComponent } from './time-picker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(() => null),
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn(async () => true) },
}));

const { default: DateTimePicker, DateTimePickerAndroid } = jest.requireMock(
  '@react-native-community/datetimepicker',
);
const onChange = jest.fn();
const onClose = jest.fn();

function renderPicker(Picker: TimePickerComponent) {
  render(
    <ThemeProvider paletteKey="sunrise">
      <Picker value={{ hour: 10, minute: 0 }} onChange={onChange} onClose={onClose} />
    </ThemeProvider>,
  );
}

beforeEach(() => jest.clearAllMocks());

it.each([
  ['InlineTimePicker', InlineTimePicker, DateTimePicker],
  ['DialogTimePicker', DialogTimePicker, DateTimePickerAndroid.open],
])('%s reports the selected local time', (_, Picker, nativePicker) => {
  renderPicker(Picker);
  nativePicker.mock.lastCall[0].onValueChange({}, new Date('2027-01-14T20:45'));
  expect(onChange).toHaveBeenCalledWith({ hour: 20, minute: 45 });
});

it.each(['onValueChange', 'onDismiss', 'onError'])(
  'DialogTimePicker closes after %s',
  (callbackName) => {
    renderPicker(DialogTimePicker);
    DateTimePickerAndroid.open.mock.lastCall[0][callbackName]({}, new Date());
    expect(onClose).toHaveBeenCalledTimes(1);
  },
);
