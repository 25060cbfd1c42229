import type { ReactElement } from 'react';
import { FlexWidget, type FlexWidgetStyle, SvgWidget } from 'react-native-android-widget';

import { RADII, SPACING } from '@/lib/theme/tokens';
import type { WidgetColors } from '@/widgets/widget-colors';

import { createIconSvg, createLandscapeSvg } from './widget-graphics';
import {
  ActionTile,
  type ActionWidgetProps,
  getLinkProps,
  WeekProgress,
  type WidgetProps,
  WidgetSummary,
  WidgetText,
} from './widget-parts';

const MIN_ROW_WIDTH_WITH_TILE = 260;
/** Two title lines, the detail line and the bottom padding, in dp at a text scale of 1. */
const MESSAGE_TEXT_HEIGHT = 82;

const ROOT_STYLE: FlexWidgetStyle = {
  width: 'match_parent',
  height: 'match_parent',
  borderRadius: RADII.card,
  overflow: 'hidden',
};
const ROW_STYLE: FlexWidgetStyle = {
  flexDirection: 'row',
  alignItems: 'center',
  flexGap: SPACING.md,
};

function getCardStyle({ backgroundTint, background }: WidgetColors): FlexWidgetStyle {
  return {
    ...ROOT_STYLE,
    backgroundGradient: { from: backgroundTint, to: background, orientation: 'TOP_BOTTOM' },
  };
}

function getCheckInStyle({ primaryTint }: WidgetColors): FlexWidgetStyle {
  return {
    alignItems: 'center',
    justifyContent: 'center',
    flexGap: SPACING.sm,
    padding: 6,
    borderRadius: RADII.control,
    backgroundColor: primaryTint,
  };
}

export function RowLayout(props: WidgetProps): ReactElement {
  const { content, colors, frame } = props;
  const hasTile = frame.width / frame.textScale >= MIN_ROW_WIDTH_WITH_TILE;
  return (
    <FlexWidget
      {...getLinkProps(content.link)}
      style={{ ...getCardStyle(colors), ...ROW_STYLE, paddingHorizontal: SPACING.md }}
    >
      {content.action && hasTile && <ActionTile {...props} action={content.action} size={44} />}
      <WidgetSummary {...props} />
    </FlexWidget>
  );
}

export function SquareLayout(props: ActionWidgetProps): ReactElement {
  const { content, colors, frame } = props;
  return (
    <FlexWidget
      {...getLinkProps(content.link)}
      style={{ ...getCardStyle(colors), justifyContent: 'space-between', padding: SPACING.md }}
    >
      {content.checkIn ? (
        <FlexWidget style={{ ...getCheckInStyle(colors), width: 'match_parent' }}>
          <WidgetText text={content.checkIn.text} color={colors.primary} frame={frame} />
        </FlexWidget>
      ) : (
        <FlexWidget style={{ ...ROW_STYLE, flexGap: SPACING.sm }}>
          <ActionTile {...props} size={32} />
          <WidgetText text="This week" color={colors.textSecondary} frame={frame} />
        </FlexWidget>
      )}
      <FlexWidget style={{ width: 'match_parent', flexGap: 6 }}>
        <WidgetSummary {...props} />
        <WeekProgress {...props} />
      </FlexWidget>
    </FlexWidget>
  );
}

export function WideLayout(props: ActionWidgetProps): ReactElement {
  const { content, action, colors, frame } = props;
  return (
    <FlexWidget
      {...getLinkProps(action)}
      style={{ ...getCardStyle(colors), ...ROW_STYLE, padding: SPACING.lg }}
    >
      <FlexWidget
        style={{ flex: 1, width: 0, height: 'match_parent', justifyContent: 'space-between' }}
      >
        <WidgetText text="This week" color={colors.textSecondary} frame={frame} />
        <FlexWidget style={ROW_STYLE}>
          {!content.checkIn && <ActionTile {...props} size={56} />}
          <WidgetSummary {...props} />
        </FlexWidget>
        <WeekProgress {...props} />
      </FlexWidget>
      {content.checkIn && (
        <FlexWidget
          {...getLinkProps(content.checkIn)}
          style={{
            ...getCheckInStyle(colors),
            width: 92 * frame.textScale,
            height: 'match_parent',
          }}
        >
          <SvgWidget
            svg={createIconSvg('checkIn', colors.primary)}
            style={{ width: 30, height: 30 }}
          />
          <WidgetText
            text={content.checkIn.text}
            color={colors.primary}
            frame={frame}
            maxLines={2}
            centered
          />
        </FlexWidget>
      )}
    </FlexWidget>
  );
}

/** The states without an action, under the app's landscape. */
export function MessageLayout(props: WidgetProps): ReactElement {
  const { content, colors, frame } = props;
  const height = Math.round(frame.height - MESSAGE_TEXT_HEIGHT * frame.textScale);
  const paddingHorizontal = frame.layout === 'wide' ? SPACING.lg : SPACING.md;
  return (
    <FlexWidget
      {...getLinkProps(content.link)}
      style={{ ...ROOT_STYLE, backgroundColor: colors.nearHill }}
    >
      <SvgWidget
        svg={createLandscapeSvg({ width: frame.width, height }, colors)}
        style={{ width: 'match_parent', height }}
      />
      <FlexWidget
        style={{ flex: 1, justifyContent: 'center', paddingHorizontal, paddingBottom: SPACING.md }}
      >
        <WidgetSummary {...props} />
      </FlexWidget>
    </FlexWidget>
  );
}
