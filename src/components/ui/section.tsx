import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACING } from '@/lib/theme/tokens';

import { Column } from './column';
import { Row } from './row';
import { Text } from './text';

interface SectionProps extends PropsWithChildren {
  title: string;
  /** A figure at the end of the heading row, such as "2 of 3". */
  detail?: string;
}

export function Section({ title, detail, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm" style={styles.section}>
      <Row spaced gap="xs">
        <Text role="heading" variant="label" color="textSecondary">
          {title}
        </Text>
        {detail ? (
          <Text variant="numberSmall" color="textSecondary">
            {detail}
          </Text>
        ) : null}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}

const styles = StyleSheet.create({ section: { marginTop: SPACING.xs } });
