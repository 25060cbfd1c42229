import Check from 'lucide-react-native/icons/check';
import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import NotebookText from 'lucide-react-native/icons/notebook-text';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { type ColoredIcon, METRIC_ICONS } from '@/components/icons';
import { getGroupProps, joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { PRO_FEATURE_DESCRIPTIONS } from '@/lib/content/pro-features';
import { PRO_FEATURES } from '@/lib/content/taxonomy';
import { MAX_GOAL_COUNT } from '@/lib/domain/goals/goal-rules';
import { applyOpacity, TINT_OPACITY } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

import { FEATURE_ICONS } from './feature-icons';

interface ComparisonRowProps extends ColoredIcon {
  title: string;
  isFree?: boolean;
  freeLimit?: string;
}

const ROWS: ComparisonRowProps[] = [
  ...PRO_FEATURES.map((feature) => ({
    ...FEATURE_ICONS[feature],
    ...PRO_FEATURE_DESCRIPTIONS[feature],
  })),
  { icon: Flag, color: 'primary', title: `Up to ${MAX_GOAL_COUNT} goals`, isFree: true },
  { ...METRIC_ICONS.chairStand, title: 'Checks and scores', isFree: true },
  { icon: NotebookText, color: 'recovery', title: 'Weekly summary', isFree: true },
  { icon: ShieldCheck, color: 'walking', title: 'No ads or tracking', isFree: true },
];

const PRO_COLUMN_WIDTH = '18%';

function ComparisonRow({ icon, color, title, isFree, freeLimit }: ComparisonRowProps): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const paidText = freeLimit ? `Part of Pro. Free plan: ${freeLimit.toLowerCase()}` : 'Pro only';
  const tierText = isFree ? 'Free and Pro' : paidText;
  const groupProps = getGroupProps(joinLabel(title, tierText));

  if (isLargeText) {
    return (
      <View {...groupProps} style={styles.stackedRow}>
        <Text variant="cardTitle">{title}</Text>
        <Text variant="secondary">{tierText}</Text>
      </View>
    );
  }
  return (
    <View {...groupProps} style={styles.row}>
      <View style={styles.titleCell}>
        <Icon icon={icon} color={color} size={22} />
        <Text variant="secondary" color="textPrimary">
          {title}
        </Text>
      </View>
      <View style={styles.freeCell}>
        {freeLimit ? (
          <Text variant="secondary" centered>
            {freeLimit}
          </Text>
        ) : (
          <Icon icon={isFree ? Check : Minus} size={20} />
        )}
      </View>
      <View style={styles.proCell}>
        <Icon icon={Check} color="primary" />
      </View>
    </View>
  );
}

/** A table of what each tier includes. At large text sizes it is a list. */
export function TierComparison(): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  const heading = (
    <Text role="heading" variant="cardTitle" color={isLargeText ? 'primary' : 'textPrimary'}>
      What you get
    </Text>
  );

  return (
    <Card>
      <Column gap="none">
        {isLargeText ? (
          <View style={styles.stackedRow}>{heading}</View>
        ) : (
          <>
            <View style={styles.proHighlight} />
            <View style={styles.row}>
              <View style={styles.titleCell}>{heading}</View>
              <View aria-hidden style={styles.freeCell}>
                <Text variant="label" color="textSecondary">
                  Free
                </Text>
              </View>
              <View aria-hidden style={styles.proCell}>
                <Text variant="label" color="primary">
                  Pro
                </Text>
              </View>
            </View>
          </>
        )}
        {ROWS.map((row) => (
          <Fragment key={row.title}>
            <Divider />
            <ComparisonRow {...row} />
          </Fragment>
        ))}
      </Column>
    </Card>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', paddingVertical: SPACING.md },
  stackedRow: { paddingVertical: SPACING.md },
  titleCell: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  freeCell: { width: '26%', alignItems: 'center' },
  proCell: { width: PRO_COLUMN_WIDTH, alignItems: 'center' },
  proHighlight: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: PRO_COLUMN_WIDTH,
    borderRadius: RADII.control,
    backgroundColor: applyOpacity(colors.primary, TINT_OPACITY),
  },
}));
