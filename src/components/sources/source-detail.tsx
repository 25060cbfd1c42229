import { useMutation } from '@tanstack/react-query';
import BookOpen from 'lucide-react-native/icons/book-open';
import ExternalLink from 'lucide-react-native/icons/external-link';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { Source } from '@/lib/content/sources';
import { useServices } from '@/lib/state/context';

export function SourceDetail({ source }: { source: Source }): ReactNode {
  const { isOffline, openUrl } = useServices();
  const openLink = useMutation({
    mutationFn: async () => {
      if (await isOffline()) return 'offline';
      await openUrl(source.url);
      return 'opened';
    },
  });

  return (
    <Screen
      icon={BookOpen}
      color="recovery"
      title={source.shortName}
      footer={
        <Button
          role="link"
          icon={ExternalLink}
          label="Open the research"
          onPress={() => openLink.mutate()}
        />
      }
    >
      <Card>
        <Text selectable>{source.citation}</Text>
        <Divider />
        <Text selectable variant="secondary">
          {source.url}
        </Text>
      </Card>
      <Text variant="secondary">
        The link opens in your browser. None of your data goes with it.
      </Text>
      {openLink.data === 'offline' && (
        <Notice
          isAnnounced
          icon={WifiOff}
          color="AtRisk"
          title="You are offline"
          message="The full citation is above. Try the link again when you are connected."
        />
      )}
      {openLink.isError && (
        <Notice
          isAnnounced
          color="AtRisk"
          title="The link didn’t open"
          message="You can copy the address above into your browser."
        />
      )}
    </Screen>
  );
}
