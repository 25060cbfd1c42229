import type { PropsWithChildren, ReactNode } from 'react';
import { ActivityIndicator, View, type ViewProps } from 'react-native';

import { getGroupProps } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useAnnouncement } from '@/components/ui/use-announcement';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

const MAX_BUBBLE_WIDTH = 620;
const TAIL_CORNER_RADIUS = 6;
const PENDING_MESSAGE = 'Looking at your results…';

export function QuestionBubble({
  text,
  onLayout,
}: { text: string } & Pick<ViewProps, 'onLayout'>): ReactNode {
  const styles = useStyles();
  return (
    <View {...getGroupProps(`You: ${text}`)} style={styles.question} onLayout={onLayout}>
      <Text variant="label" color="textOnPrimary">
        {text}
      </Text>
    </View>
  );
}

/** `children` are the links and buttons of the answer. */
export function AnswerBubble({
  text,
  isUrgent = false,
  children,
}: PropsWithChildren<{ text: string; isUrgent?: boolean }>): ReactNode {
  const styles = useStyles();
  // At large text sizes the text would push the call button off the screen.
  const hasControlsFirst = useTheme().isLargeText && isUrgent;
  return (
    <Card tint={isUrgent ? 'critical' : undefined} style={styles.answer}>
      {hasControlsFirst && children}
      <View {...getGroupProps(`Coach: ${text}`)} style={styles.paragraphs}>
        {text.split('\n\n').map((paragraph, index) => (
          <Text key={index}>{paragraph}</Text>
        ))}
      </View>
      {!hasControlsFirst && children}
    </Card>
  );
}

export function PendingAnswerBubble(): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(PENDING_MESSAGE);
  return (
    <Card style={styles.answer}>
      <Row accessible role="progressbar" aria-label={PENDING_MESSAGE}>
        <ActivityIndicator aria-hidden color={colors.primary} />
        <Text variant="secondary">{PENDING_MESSAGE}</Text>
      </Row>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors, cardPadding, isLargeText }) => ({
  question: {
    alignSelf: 'flex-end',
    maxWidth: isLargeText ? '100%' : '86%',
    paddingVertical: SPACING.md,
    paddingHorizontal: cardPadding,
    borderRadius: RADII.card,
    borderBottomRightRadius: TAIL_CORNER_RADIUS,
    backgroundColor: colors.primary,
  },
  answer: {
    width: isLargeText ? '100%' : '94%',
    maxWidth: MAX_BUBBLE_WIDTH,
    borderBottomLeftRadius: TAIL_CORNER_RADIUS,
  },
  paragraphs: { gap: SPACING.sm },
}));
