import Compass from 'lucide-react-native/icons/compass';
import type { PropsWithChildren, ReactNode, Ref } from 'react';
import { View } from 'react-native';

import { CHECK_CHANGE_ICONS } from '@/components/checks/check-change-icons';
import { type ColoredIcon, getGoalIcon } from '@/components/icons';
import { Landscape } from '@/components/illustrations/landscape';
import { getImageProps, joinLabel } from '@/components/ui/accessibility';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { IconTile } from '@/components/ui/icon-tile';
import { Text } from '@/components/ui/text';
import { ESTIMATE_NOTICE } from '@/lib/domain/explanations/trajectory-text';
import {
  describeFamilyCardPart,
  FAMILY_CARD_PARTS,
  FAMILY_CARD_WEEK_COUNT,
  type FamilyCardContent,
} from '@/lib/domain/reports/family-card';
import { applyOpacity, TINT_OPACITY } from '@/lib/theme/palettes';
import { createStylesHook } from '@/lib/theme/theme';
import { RADII, SPACING } from '@/lib/theme/tokens';

const HEADLINE = 'Here’s to the years ahead';

function CardPart({ title, children }: PropsWithChildren<{ title: string }>): ReactNode {
  return (
    <Column gap="sm">
      <Text variant="chartLabel" color="textSecondary">
        {title}
      </Text>
      {children}
    </Column>
  );
}

function CardLine({ text, ...icon }: ColoredIcon & { text: string }): ReactNode {
  return (
    <View style={useStyles().line}>
      <IconTile {...icon} size={36} />
      <Text variant="chartLabel">{text}</Text>
    </View>
  );
}

interface FamilyCardProps {
  content: FamilyCardContent;
  /** The view to capture: opaque, with square corners. */
  captureRef: Ref<View>;
}

/** The shared image. Its text variants limit scaling, which keeps the view small enough to capture. */
export function FamilyCard({ content, captureRef }: FamilyCardProps): ReactNode {
  const styles = useStyles();
  const { goals, effort, improvements, outlook } = content;
  const partTexts = FAMILY_CARD_PARTS.map((part) => describeFamilyCardPart(content, part));

  return (
    <View {...getImageProps(joinLabel('Your card', HEADLINE, ...partTexts))} style={styles.frame}>
      <View ref={captureRef} collapsable={false} style={styles.card}>
        <View style={styles.illustration}>
          <Landscape variant="banner" surface="cardBackground" />
        </View>
        <Column gap="lg" style={styles.content}>
          <Text variant="headline">{HEADLINE}</Text>
          {goals.length > 0 && (
            <CardPart title="What I want to keep doing">
              {goals.map(({ id, presetKey, title }) => (
                <CardLine key={id} {...getGoalIcon(presetKey)} text={title} />
              ))}
            </CardPart>
          )}
          {effort.length > 0 && (
            <CardPart title={`My last ${FAMILY_CARD_WEEK_COUNT} weeks`}>
              <View style={styles.totals}>
                {effort.map(({ count, label }) => (
                  <View key={label} style={styles.total}>
                    <Text variant="numberLarge" color="primary">
                      {count}
                    </Text>
                    <Text variant="chartLabel" centered>
                      {label}
                    </Text>
                  </View>
                ))}
              </View>
            </CardPart>
          )}
          {improvements.length > 0 && (
            <CardPart title="What got better">
              {improvements.map((text) => (
                <CardLine key={text} {...CHECK_CHANGE_ICONS.improved} text={text} />
              ))}
            </CardPart>
          )}
          {outlook.length > 0 && (
            <CardPart title={`Where I’m heading. ${ESTIMATE_NOTICE}.`}>
              {outlook.map((text) => (
                <CardLine key={text} icon={Compass} color="OnTrack" text={text} />
              ))}
            </CardPart>
          )}
          <Divider />
          <View style={styles.footer}>
            <Text variant="chartLabel" color="primary">
              Spryway
            </Text>
            <Text variant="chartLabel" color="textSecondary">
              Keep doing what you love
            </Text>
          </View>
        </Column>
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  frame: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: applyOpacity(colors.primary, 0.45),
    overflow: 'hidden',
  },
  card: { backgroundColor: colors.cardBackground },
  illustration: { width: '100%', aspectRatio: 390 / 172 },
  content: { marginTop: -36, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  line: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  totals: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  total: {
    flexGrow: 1,
    flexBasis: 96,
    alignItems: 'center',
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: applyOpacity(colors.primary, TINT_OPACITY),
  },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
  },
}));
