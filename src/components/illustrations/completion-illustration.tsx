import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';

import type { ColoredIcon } from '@/components/icons';
import { IconTile } from '@/components/ui/icon-tile';
import { RadialGlow } from '@/components/ui/radial-glow';
import { DOMAINS } from '@/lib/content/taxonomy';
import { useTheme } from '@/lib/theme/theme';

const SIZE = 200;
const RAY_COLORS = [...DOMAINS, ...DOMAINS];

/** An icon inside a ring of rays in the seven domain colors. */
export function CompletionIllustration({ icon, color }: ColoredIcon): ReactNode {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={styles.frame}>
      <RadialGlow color={color} opacity={0.3} />
      <Animated.View entering={ZoomIn.duration(500)} style={StyleSheet.absoluteFill}>
        <Svg width={SIZE} height={SIZE} viewBox="-100 -100 200 200">
          {RAY_COLORS.map((rayColor, index) => (
            <Path
              key={index}
              d={index % 2 === 0 ? 'M0 73v16' : 'M0 81v.1'}
              stroke={colors[rayColor]}
              strokeWidth={7}
              strokeLinecap="round"
              transform={`rotate(${(360 * index) / RAY_COLORS.length})`}
            />
          ))}
        </Svg>
      </Animated.View>
      <IconTile icon={icon} color={color} size={88} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: SIZE,
    height: SIZE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
  },
});
