import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Row } from './row';
import { Text } from './text';
import { useAnnouncement } from './use-announcement';

/** Shows and announces a validation message. Renders nothing without one. */
export function ErrorText({ message }: { message: string | null | undefined }): ReactNode {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row gap="sm" alignTop>
      <Icon icon={CircleAlert} color="AtRisk" size={22} />
      <Text role="alert" variant="label" color="AtRisk">
        {message}
      </Text>
    </Row>
  );
}
