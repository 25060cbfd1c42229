import { router } from 'expo-router';
import Settings from 'lucide-react-native/icons/settings';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createStylesHook, useTheme } from '@/lib/theme/theme';

import { Column } from './column';
import { IconButton } from './icon-button';
import { ScreenFrame, type ScreenFrameProps } from './screen-frame';
import { Text } from './text';

interface TabScreenProps extends Pick<ScreenFrameProps, 'footer' | 'scrollRef' | 'children'> {
  title: string;
  subtitle: string;
}

/** A tab's screen, whose header opens Settings. */
export function TabScreen({ title, subtitle, children, ...frameProps }: TabScreenProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <ScreenFrame isTab {...frameProps}>
      <View style={styles.header}>
        <Column gap="none" fill>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <Text variant={isLargeText ? 'secondary' : 'body'} color="textSecondary">
            {subtitle}
          </Text>
        </Column>
        <IconButton icon={Settings} label="Settings" onPress={() => router.navigate('/settings')} />
      </View>
      {children}
    </ScreenFrame>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  header: isLargeText
    ? { flexDirection: 'column-reverse', alignItems: 'flex-end' }
    : { flexDirection: 'row', alignItems: 'center' },
}));
