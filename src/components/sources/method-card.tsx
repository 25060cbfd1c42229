import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { Method } from '@/lib/content/methods';
import { formatCount } from '@/lib/domain/format';
import { SPACING } from '@/lib/theme/tokens';

import { SourceLink } from './source-link';

export function MethodCard({ method }: { method: Method }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const subtitle = formatCount(method.sourceKeys.length, 'source');
  return (
    <Card tint={isExpanded ? 'primary' : undefined} style={styles.card}>
      <Touchable
        label={joinLabel(method.title, subtitle)}
        aria-expanded={isExpanded}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        <Row>
          <Column gap="none" fill>
            <Text variant="cardTitle">{method.title}</Text>
            <Text variant="secondary">{subtitle}</Text>
          </Column>
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} />
        </Row>
      </Touchable>
      {isExpanded && (
        <>
          {method.paragraphs.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
          {method.assumption ? (
            <Text variant="secondary">{`${method.assumption}: Spryway’s own planning assumption, informed by the research below.`}</Text>
          ) : null}
          <Divider />
          {method.sourceKeys.map((sourceKey) => (
            <SourceLink key={sourceKey} sourceKey={sourceKey} />
          ))}
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.md } });
