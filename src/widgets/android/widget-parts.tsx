import type { ReactElement } from 'react';
import {
  type ClickActionProps,
  type ColorProp,
  FlexWidget,
  SvgWidget,
  TextWidget,
} from 'react-native-android-widget';

import type { WidgetAction, WidgetContent, WidgetLink } from '@/lib/domain/widget-content';
import { SPACING } from '@/lib/theme/tokens';
import type { WidgetColors } from '@/widgets/widget-colors';

import type { WidgetFrame } from './widget-frame';
import { createIconSvg } from './widget-graphics';

/** Each `fontFamily` is the name of a font file that app.json lists for this widget. */
const TEXT_STYLES = {
  largeTitle: { fontFamily: 'Outfit_600SemiBold', fontSize: 20 },
  title: { fontFamily: 'Outfit_600SemiBold', fontSize: 18 },
  body: { fontFamily: 'Figtree_600SemiBold', fontSize: 16 },
};

/** The library calls components as plain functions, so they can use neither hooks nor context. */
export interface WidgetProps {
  content: WidgetContent;
  colors: WidgetColors;
  frame: WidgetFrame;
}

export interface ActionWidgetProps extends WidgetProps {
  action: WidgetAction;
}

export function getLinkProps({ label, url }: WidgetLink): ClickActionProps {
  return { accessibilityLabel: label, clickAction: 'OPEN_URI', clickActionData: { uri: url } };
}

interface WidgetTextProps {
  text: string;
  color: ColorProp;
  frame: WidgetFrame;
  variant?: keyof typeof TEXT_STYLES;
  maxLines?: number;
  centered?: boolean;
}

export function WidgetText({
  text,
  color,
  frame,
  variant = 'body',
  maxLines = 1,
  centered = false,
}: WidgetTextProps): ReactElement {
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  const textAlign = centered ? 'center' : 'left';
  return (
    <TextWidget
      text={text}
      maxLines={maxLines}
      truncate="END"
      allowFontScaling={false}
      style={{ color, fontFamily, fontSize: fontSize * frame.textScale, textAlign }}
    />
  );
}

export function ActionTile({
  content,
  action,
  colors,
  size,
}: ActionWidgetProps & { size: number }): ReactElement {
  return (
    <FlexWidget
      style={{
        width: size,
        height: size,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: size * 0.29,
        backgroundColor: colors.accentTint,
      }}
    >
      <SvgWidget
        svg={createIconSvg(content.state === 'done' ? 'done' : action.domain, colors.accent)}
        style={{ width: size * 0.56, height: size * 0.56 }}
      />
    </FlexWidget>
  );
}

export function WidgetSummary({ content, colors, frame }: WidgetProps): ReactElement {
  const hasTwoTitleLines = frame.height / frame.textScale >= 84;
  const checkIn = frame.layout === 'row' ? content.checkIn : undefined;
  const detailColor = content.action ? colors.accent : colors.textPrimary;
  return (
    <FlexWidget>
      <WidgetText
        text={content.title}
        color={colors.textPrimary}
        frame={frame}
        variant={frame.layout === 'wide' ? 'largeTitle' : 'title'}
        maxLines={hasTwoTitleLines ? 2 : 1}
      />
      <WidgetText
        text={checkIn?.text ?? content.detail}
        color={checkIn ? colors.primary : detailColor}
        frame={frame}
      />
    </FlexWidget>
  );
}

export function WeekProgress({ action, colors, frame }: ActionWidgetProps): ReactElement {
  return (
    <FlexWidget style={{ width: 'match_parent', flexDirection: 'row', flexGap: SPACING.xs }}>
      {action.days.map(({ initial, isLogged }, index) => (
        <FlexWidget
          key={index}
          style={{ flex: 1, width: 0, alignItems: 'center', flexGap: SPACING.xs }}
        >
          <FlexWidget
            style={{
              width: 'match_parent',
              height: 7,
              borderRadius: 4,
              backgroundColor: isLogged ? colors.accent : colors.track,
            }}
          />
          {frame.layout === 'wide' && (
            <WidgetText text={initial} color={colors.textSecondary} frame={frame} />
          )}
        </FlexWidget>
      ))}
    </FlexWidget>
  );
}
