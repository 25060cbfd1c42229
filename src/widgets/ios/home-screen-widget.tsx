import {
  Capsule,
  Circle,
  Ellipse,
  HStack,
  Image,
  Link,
  Rectangle,
  Spacer,
  Text,
  VStack,
  ZStack,
} from '@expo/ui/swift-ui';
import {
  accessibilityElement,
  accessibilityLabel,
  background,
  containerBackground,
  cornerRadius,
  dynamicTypeSize,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  minimumScaleFactor,
  multilineTextAlignment,
  offset,
  padding,
  scaleEffect,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

import type { WidgetAction } from '@/lib/domain/widget-content';

import type { IosWidgetProps } from './widget-props';

/** The small and medium families. Its parts are nested functions: see `IosWidgetProps`. */
export function HomeScreenWidget(
  props: IosWidgetProps,
  environment: WidgetEnvironment,
): ReactElement {
  'widget';
  if (!props.entry)
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Spryway</Text>;

  const { content, colors, symbolName } = props.entry;
  const { action, checkIn } = content;
  const isMedium = environment.widgetFamily === 'systemMedium';
  // The other rendering modes draw every opaque shape in the color of the text.
  const isFullColor = (environment.widgetRenderingMode ?? 'fullColor') === 'fullColor';
  const link = isMedium && action ? action : content.link;
  const labelModifiers = [accessibilityElement('ignore'), accessibilityLabel(link.label)];
  const titleFont = font({ textStyle: 'title3', weight: 'semibold', design: 'rounded' });
  const bodyFont = font({ textStyle: 'callout', weight: 'medium', design: 'rounded' });

  function renderText(text: string, color: string, lines = 1, textFont = bodyFont): ReactElement {
    const modifiers = [textFont, foregroundStyle(color), lineLimit(lines), minimumScaleFactor(0.7)];
    return <Text modifiers={modifiers}>{text}</Text>;
  }

  function renderTile(size: number): ReactElement {
    const tileFrame = frame({ width: size, height: size });
    return (
      <ZStack modifiers={[tileFrame, background(colors.accentTint), cornerRadius(size * 0.29)]}>
        <Image systemName={symbolName} size={size * 0.48} color={colors.accent} />
      </ZStack>
    );
  }

  function renderDays({ days }: WidgetAction): ReactElement {
    return (
      <HStack spacing={4}>
        {days.map((day, index) => (
          <VStack key={index} spacing={3}>
            <Capsule
              modifiers={[
                foregroundStyle(day.isLogged ? colors.accent : colors.track),
                frame({ height: 7 }),
              ]}
            />
            {isMedium && renderText(day.initial, colors.textSecondary)}
          </VStack>
        ))}
      </HStack>
    );
  }

  function renderCheckIn(text: string): ReactElement {
    const modifiers = [
      multilineTextAlignment('center'),
      padding({ all: 5 }),
      frame(isMedium ? { maxWidth: 92, maxHeight: Infinity } : { maxWidth: Infinity }),
      background(colors.primaryTint),
      cornerRadius(14),
    ];
    return (
      <VStack spacing={8} modifiers={modifiers}>
        {isMedium && <Image systemName="calendar" size={28} color={colors.primary} />}
        {renderText(text, colors.primary, isMedium ? 2 : 1)}
      </VStack>
    );
  }

  function renderHill(color: string, scaleX: number, x: number, y: number): ReactElement {
    const modifiers = [foregroundStyle(color), scaleEffect({ x: scaleX, y: 1 }), offset({ x, y })];
    return <Ellipse modifiers={modifiers} />;
  }

  const heading = renderText('This week', colors.textSecondary);
  const summary = (
    <VStack alignment="leading" spacing={0}>
      {renderText(content.title, colors.textPrimary, 2, titleFont)}
      {renderText(content.detail, action ? colors.accent : colors.textPrimary)}
    </VStack>
  );

  function renderSmall(widgetAction: WidgetAction): ReactElement {
    return (
      <VStack alignment="leading" spacing={4} modifiers={labelModifiers}>
        {checkIn ? (
          renderCheckIn(checkIn.text)
        ) : (
          <HStack spacing={8}>
            {renderTile(32)}
            {heading}
          </HStack>
        )}
        <Spacer minLength={0} />
        {summary}
        {renderDays(widgetAction)}
      </VStack>
    );
  }

  function renderMedium(widgetAction: WidgetAction): ReactElement {
    return (
      <HStack spacing={12}>
        <VStack alignment="leading" spacing={4} modifiers={labelModifiers}>
          {heading}
          <HStack spacing={10} modifiers={[frame({ maxHeight: Infinity })]}>
            {!checkIn && renderTile(48)}
            {summary}
          </HStack>
          {renderDays(widgetAction)}
        </VStack>
        {checkIn && (
          <Link destination={checkIn.url} modifiers={[accessibilityLabel(checkIn.label)]}>
            {renderCheckIn(checkIn.text)}
          </Link>
        )}
      </HStack>
    );
  }

  const renderAction = isMedium ? renderMedium : renderSmall;
  const sunX = isMedium ? 100 : 36;
  const sunFrame = frame({ width: 30, height: 30 });
  const landscape = (
    <ZStack>
      <Circle modifiers={[foregroundStyle(colors.sun), sunFrame, offset({ x: sunX, y: -40 })]} />
      {renderHill(colors.farHill, 1.5, -sunX, 34)}
      {renderHill(colors.middleHill, 1.6, sunX * 1.5, 48)}
      {renderHill(colors.nearHill, 2.6, -sunX, 60)}
    </ZStack>
  );
  const gradient = {
    type: 'linearGradient' as const,
    colors: action
      ? [colors.backgroundTint, colors.background]
      : [colors.skyTop, colors.skyMiddle, colors.horizon],
    startPoint: { x: 0, y: 0 },
    endPoint: { x: 0, y: action ? 1 : 0.33 },
  };
  const contentFrame = frame({
    maxWidth: Infinity,
    maxHeight: Infinity,
    alignment: 'bottomLeading',
  });
  const textSizeLimit = dynamicTypeSize({ max: 'xxLarge' });

  return (
    <ZStack
      modifiers={[textSizeLimit, containerBackground(gradient, 'widget'), widgetURL(link.url)]}
    >
      {/* containerBackground has no effect on iOS 16. */}
      {isFullColor && <Rectangle modifiers={[foregroundStyle(gradient)]} />}
      {isFullColor && !action && landscape}
      <ZStack modifiers={[contentFrame, padding({ all: 14 })]}>
        {action ? renderAction(action) : <ZStack modifiers={labelModifiers}>{summary}</ZStack>}
      </ZStack>
    </ZStack>
  );
}
