import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import FileText from 'lucide-react-native/icons/file-text';
import Flower from 'lucide-react-native/icons/flower';
import House from 'lucide-react-native/icons/house';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated, { useAnimatedStyle, withSpring } from 'react-native-reanimated';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { applyOpacity } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { RADII, SPACING, SPRING_CONFIG } from '@/lib/theme/tokens';

const TABS: { name: string; label: string; icon: LucideIcon }[] = [
  { name: 'index', label: 'Home', icon: House },
  { name: 'trajectory', label: 'Trajectory', icon: Route },
  { name: 'abilities', label: 'Abilities', icon: Flower },
  { name: 'coach', label: 'Coach', icon: MessageCircle },
  { name: 'reports', label: 'Reports', icon: FileText },
];

const RAIL_WIDTH = 104;
const RAIL_TAB_HEIGHT = 80;
const INDICATOR_SIZE = { width: 56, height: 32 };

/** A bottom bar on a phone and a side rail on a wide window. */
export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactNode {
  const styles = useStyles();
  const { hasSideRail } = useTheme();
  const { width } = useWindowDimensions();

  const activeIndex = TABS.findIndex(({ name }) => name === state.routes[state.index]?.name);
  const tabWidth = hasSideRail ? RAIL_WIDTH : width / TABS.length;
  const indicatorX =
    (tabWidth - INDICATOR_SIZE.width) / 2 + (hasSideRail ? 0 : activeIndex * tabWidth);
  const indicatorY = hasSideRail ? activeIndex * RAIL_TAB_HEIGHT : 0;
  const indicatorStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withSpring(indicatorX, SPRING_CONFIG) },
      { translateY: withSpring(indicatorY, SPRING_CONFIG) },
    ],
  }));
  const padding = hasSideRail
    ? { paddingTop: insets.top + SPACING.xl, paddingLeft: insets.left }
    : { paddingTop: SPACING.sm, paddingBottom: Math.max(insets.bottom, SPACING.sm) };

  return (
    <View style={[styles.bar, padding]}>
      <View role="tablist" style={styles.tabs}>
        <Animated.View style={[styles.indicator, indicatorStyle]} />
        {TABS.map(({ name, label, icon }, index) => (
          <Touchable
            key={name}
            role="tab"
            label={label}
            aria-selected={index === activeIndex}
            // iOS has no trait for the tab role.
            accessibilityHint={`Tab ${index + 1} of ${TABS.length}`}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={() => navigation.navigate(name)}
            style={styles.tab}
          >
            <View style={styles.iconFrame}>
              <Icon icon={icon} color={index === activeIndex ? 'primary' : 'textSecondary'} />
            </View>
            <Text
              variant="tabLabel"
              color={index === activeIndex ? 'textPrimary' : 'textSecondary'}
              style={styles.label}
            >
              {label}
            </Text>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors, hasSideRail }) => ({
  bar: {
    borderTopWidth: hasSideRail ? 0 : 1,
    borderRightWidth: hasSideRail ? 1 : 0,
    borderColor: colors.cardBorder,
    backgroundColor: colors.tabBarBackground,
  },
  tabs: { flexDirection: hasSideRail ? 'column' : 'row' },
  tab: {
    ...(hasSideRail ? { width: RAIL_WIDTH, height: RAIL_TAB_HEIGHT } : { flex: 1 }),
    alignItems: 'center',
    justifyContent: 'flex-start',
    gap: 2,
  },
  indicator: {
    ...INDICATOR_SIZE,
    position: 'absolute',
    borderRadius: RADII.pill,
    backgroundColor: applyOpacity(colors.primary, 0.18),
  },
  iconFrame: { height: INDICATOR_SIZE.height, justifyContent: 'center' },
  // Keeps "Trajectory" on one line in a 320 dp window.
  label: { letterSpacing: -0.2 },
}));
