import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet } from 'react-native';

import { CompletionIllustration } from '@/components/illustrations/completion-illustration';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { ListCard } from '@/components/ui/list-card';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Title } from '@/components/ui/title';
import { PRO_FEATURE_DESCRIPTIONS } from '@/lib/content/pro-features';
import type { ProFeature } from '@/lib/content/taxonomy';
import { useServices } from '@/lib/state/context';

import { FEATURE_ICONS } from './feature-icons';

interface PaywallSuccessProps {
  feature: ProFeature | undefined;
  onContinue: () => void;
}

export function PaywallSuccess({ feature, onContinue }: PaywallSuccessProps): ReactNode {
  const { playHaptic } = useServices();
  useEffect(() => playHaptic('success'), [playHaptic]);

  return (
    <Screen footer={<Button label="Continue" onPress={onContinue} />}>
      <Column gap="xl" style={styles.content}>
        <Column gap="sm">
          <CompletionIllustration icon={Check} color="primary" />
          <Title centered>You have Spryway Pro</Title>
          <Text color="textSecondary" centered>
            Thank you. Everything is unlocked. You can manage or cancel in Settings.
          </Text>
        </Column>
        {feature && (
          <ListCard
            {...FEATURE_ICONS[feature]}
            highlighted
            title={PRO_FEATURE_DESCRIPTIONS[feature].title}
            subtitle={PRO_FEATURE_DESCRIPTIONS[feature].description}
          />
        )}
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { flexGrow: 1, justifyContent: 'center' } });
