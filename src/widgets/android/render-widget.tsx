import type { ReactElement } from 'react';
import { PixelRatio } from 'react-native';

import { getWidgetContent } from '@/lib/domain/widget-content';
import type { WidgetSnapshot } from '@/lib/domain/widget-snapshot';
import { getWidgetColors } from '@/widgets/widget-colors';

import { getWidgetFrame, type WidgetSize } from './widget-frame';
import { MessageLayout, RowLayout, SquareLayout, WideLayout } from './widget-layouts';

export function renderAndroidWidget(
  snapshot: WidgetSnapshot,
  now: Date,
  size: WidgetSize,
): ReactElement {
  const content = getWidgetContent(snapshot, now);
  const frame = getWidgetFrame(size, PixelRatio.getFontScale());
  const props = { content, frame, colors: getWidgetColors(snapshot.paletteKey, content) };

  if (frame.layout === 'row') return <RowLayout {...props} />;
  if (!content.action) return <MessageLayout {...props} />;
  const ActionLayout = frame.layout === 'wide' ? WideLayout : SquareLayout;
  return <ActionLayout {...props} action={content.action} />;
}
