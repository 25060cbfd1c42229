import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { SPACING } from '@/lib/theme/tokens';

import { RadialGlow } from './radial-glow';

export interface ScreenFrameProps extends PropsWithChildren {
  /** Pinned above the content. At large text sizes it scrolls with the content. */
  header?: ReactNode;
  /** Pinned under the content. At large text sizes it scrolls with the content. */
  footer?: ReactNode;
  /** The screen is beside or above the tab bar, and may be wide enough for two panes. */
  isTab?: boolean;
  scrollRef?: Ref<ScrollView>;
}

/** The background, safe areas, keyboard avoidance and scrolling of every screen. */
export function ScreenFrame({
  header,
  footer,
  isTab = false,
  scrollRef,
  children,
}: ScreenFrameProps): ReactNode {
  const styles = useStyles();
  const { isLargeText, hasSideRail } = useTheme();
  const insets = useSafeAreaInsets();
  const column = [styles.column, isTab && styles.tabColumn];
  const bottomPadding = { paddingBottom: (isTab && !hasSideRail ? 0 : insets.bottom) + SPACING.md };
  const isFooterPinned = Boolean(footer) && !isLargeText;

  return (
    <View
      style={[
        styles.screen,
        {
          paddingTop: insets.top,
          paddingLeft: isTab ? 0 : insets.left,
          paddingRight: insets.right,
        },
      ]}
    >
      <View style={styles.tint}>
        <RadialGlow color="backgroundTint" opacity={1} />
      </View>
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && !isLargeText ? <View style={column}>{header}</View> : null}
        <ScrollView
          ref={scrollRef}
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.content, !isFooterPinned && bottomPadding]}
        >
          {isLargeText && header}
          {children}
          {isLargeText && footer}
        </ScrollView>
        {isFooterPinned && <View style={[column, styles.footer, bottomPadding]}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, gutter, hasTwoPanes }) => ({
  screen: { flex: 1, backgroundColor: colors.background, overflow: 'hidden' },
  tint: { position: 'absolute', top: -260, left: '-50%', right: 0, height: 520 },
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: 680, alignSelf: 'center', paddingHorizontal: gutter },
  tabColumn: hasTwoPanes ? { maxWidth: 1160 } : {},
  content: { flexGrow: 1, gap: SPACING.md, paddingTop: SPACING.sm, paddingBottom: SPACING.md },
  footer: { gap: SPACING.sm, paddingTop: SPACING.sm },
}));
