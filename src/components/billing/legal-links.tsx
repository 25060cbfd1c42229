import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { LinkRow } from '@/components/ui/link-row';

export function LegalLinks(): ReactNode {
  return (
    <Card>
      <LinkRow icon={FileText} text="Terms of use" onPress={() => router.navigate('/terms')} />
      <Divider />
      <LinkRow icon={Lock} text="Privacy" onPress={() => router.navigate('/privacy')} />
    </Card>
  );
}
