import {
  AccessoryWidgetBackground,
  Gauge,
  HStack,
  Image,
  Label,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  containerBackground,
  font,
  frame,
  gaugeStyle,
  lineLimit,
  minimumScaleFactor,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { IosWidgetProps } from './widget-props';

/** The inline, circular and rectangular families. iOS chooses their colors. */
export function LockScreenWidget(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  const clearBackground = containerBackground('clear', 'widget');
  if (!props.entry) return <Text modifiers={[clearBackground]}>Spryway</Text>;

  const { content, symbolName } = props.entry;
  const { title, detail, link, action, checkIn } = content;
  const modifiers = [
    accessibilityElement('ignore'),
    accessibilityLabel(link.label),
    privacySensitive(),
    clearBackground,
    widgetURL(link.url),
  ];

  if (environment.widgetFamily === 'accessoryInline') {
    const text = action ? `${detail}: ${title}` : title;
    return (
      <Label
        title={checkIn?.text ?? text}
        systemImage={checkIn ? 'calendar' : symbolName}
        modifiers={modifiers}
      />
    );
  }

  if (environment.widgetFamily === 'accessoryCircular') {
    // The extension does not render the label slots of a Gauge, so the symbol is a sibling.
    return (
      <ZStack modifiers={modifiers}>
        <AccessoryWidgetBackground />
        {action && <Gauge value={action.progress} modifiers={[gaugeStyle('circularCapacity')]} />}
        <Image systemName={checkIn ? 'calendar' : symbolName} size={22} />
      </ZStack>
    );
  }

  function renderLine(text: string, textStyle: 'headline' | 'body'): ReactElement {
    return (
      <Text modifiers={[font({ textStyle }), lineLimit(1), minimumScaleFactor(0.7)]}>{text}</Text>
    );
  }

  return (
    <VStack alignment="leading" spacing={2} modifiers={modifiers}>
      {renderLine(title, 'headline')}
      <HStack spacing={5} modifiers={[frame({ maxWidth: Infinity, alignment: 'leading' })]}>
        <Image systemName={symbolName} size={14} />
        {renderLine(detail, 'body')}
      </HStack>
      {checkIn && renderLine(checkIn.text, 'body')}
      {action && !checkIn && (
        <Gauge value={action.progress} modifiers={[gaugeStyle('linearCapacity')]} />
      )}
    </VStack>
  );
}
