import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { IconTile } from '@/components/ui/icon-tile';
import { RadialGlow } from '@/components/ui/radial-glow';
import { Text } from '@/components/ui/text';

const HEADLINE = 'Your data stays\non this phone';
const SUMMARY = 'No account, no ads and no tracking. Nothing is sent to us.';

export function PrivacySummaryCard(): ReactNode {
  return (
    <Card tint="walking" label={joinLabel(HEADLINE, SUMMARY)}>
      <Column gap="xs" centered>
        <View style={styles.graphic}>
          <RadialGlow color="walking" />
          <IconTile icon={ShieldCheck} color="walking" size={72} />
        </View>
        <Text variant="headline" centered>
          {HEADLINE}
        </Text>
        <Text color="textSecondary" centered>
          {SUMMARY}
        </Text>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  graphic: { width: 160, height: 120, alignItems: 'center', justifyContent: 'center' },
});
