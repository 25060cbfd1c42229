import { router } from 'expo-router';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Landscape } from '@/components/illustrations/landscape';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { WELLNESS_NOTICE } from '@/lib/content/labels';
import { acceptDisclaimer } from '@/lib/state/commands/setup';
import { useCommand } from '@/lib/state/use-command';
import { createStylesHook } from '@/lib/theme/theme';
import { SPACING } from '@/lib/theme/tokens';

export default function WelcomeScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const accept = useCommand(acceptDisclaimer);

  function startSetup(): void {
    if (accept().ok) router.navigate('/setup/profile');
  }

  return (
    <ScrollView
      bounces={false}
      contentContainerStyle={[styles.screen, { paddingBottom: insets.bottom }]}
    >
      <View style={styles.illustration}>
        <Landscape variant="cover" surface="background" />
      </View>
      <Column style={styles.content}>
        <Column gap="xs">
          <Text variant="cardTitle" color="primary">
            Spryway
          </Text>
          <Text role="heading" variant="display">
            {'Keep doing\nwhat you love'}
          </Text>
          <Text color="textSecondary">
            Pick what you want to keep doing. Get one small step each week.
          </Text>
        </Column>
        <Notice icon={Stethoscope} message={WELLNESS_NOTICE} />
        <Column gap="none">
          <Button label="Continue" onPress={startSetup} />
          <Row spaced>
            <Button
              variant="text"
              label="Restore from a backup"
              onPress={() => router.navigate('/restore')}
            />
            <Button variant="text" label="Privacy" onPress={() => router.navigate('/privacy')} />
          </Row>
        </Column>
      </Column>
    </ScrollView>
  );
}

const useStyles = createStylesHook(({ gutter, hasTwoPanes }) => ({
  screen: { flexGrow: 1, flexDirection: hasTwoPanes ? 'row' : 'column', gap: SPACING.sm },
  illustration: { flexGrow: 1, minHeight: 260 },
  content: {
    width: hasTwoPanes ? '42%' : '100%',
    maxWidth: 680,
    alignSelf: 'center',
    paddingHorizontal: gutter,
  },
}));
