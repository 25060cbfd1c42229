import X from 'lucide-react-native/icons/x';
import type { PropsWithChildren, ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, View } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStylesHook } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

import { ErrorBanner } from './error-banner';
import { IconButton } from './icon-button';
import { Title } from './title';

interface SheetProps extends PropsWithChildren {
  title: string;
  /** Replaces the title row and its Close button. */
  header?: ReactNode;
  onClose: () => void;
}

/** A modal bottom sheet, open while it is mounted. */
export function Sheet({ title, header, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onClose}
        style={[styles.backdrop, { paddingTop: insets.top + SPACING.lg }]}
      >
        <Animated.View entering={FadeInDown.duration(220)} style={styles.sheet}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.lg }]}
          >
            {header ?? (
              <View style={styles.header}>
                <Title variant="headline" style={styles.title}>
                  {title}
                </Title>
                <IconButton icon={X} label="Close" onPress={onClose} />
              </View>
            )}
            {children}
          </ScrollView>
        </Animated.View>
        <ErrorBanner />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors, gutter, isLargeText }) => ({
  backdrop: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'flex-end',
    backgroundColor: 'rgba(0, 0, 0, 0.65)',
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 600,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderTopLeftRadius: RADII.sheet,
    borderTopRightRadius: RADII.sheet,
    borderColor: colors.cardBorder,
    backgroundColor: colors.tabBarBackground,
    overflow: 'hidden',
  },
  content: { gap: SPACING.md, paddingTop: SPACING.md, paddingHorizontal: gutter },
  header: isLargeText
    ? { flexDirection: 'column-reverse', alignItems: 'flex-end' }
    : { flexDirection: 'row', alignItems: 'center' },
  title: isLargeText ? { alignSelf: 'stretch' } : { flexGrow: 1 },
}));
