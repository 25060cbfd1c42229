import { router } from 'expo-router';
import ChartSpline from 'lucide-react-native/icons/chart-spline';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Pause from 'lucide-react-native/icons/pause';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactNode } from 'react';

import { METRIC_ICONS } from '@/components/icons';
import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Chip } from '@/components/ui/chip';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { Icon } from '@/components/ui/icon';
import { LinkRow } from '@/components/ui/link-row';
import { Row } from '@/components/ui/row';
import { Touchable } from '@/components/ui/touchable';
import { CHECK_DEFINITIONS } from '@/lib/content/checks';
import { CHECK_LABELS } from '@/lib/content/labels';
import type { CheckType } from '@/lib/content/taxonomy';
import { formatDatedResult } from '@/lib/domain/explanations/check-text';
import { type CheckRestriction, getCheckRestriction } from '@/lib/domain/safety/eligibility';
import { useUser } from '@/lib/state/context';
import { useTheme } from '@/lib/theme/theme';

const RESTRICTION_LABELS: Record<CheckRestriction, string> = {
  paused: 'Paused',
  needsDoctor: 'See a doctor first',
  needsTandemStage: 'Opens at 3 balance stages',
};

export function CheckCard({ type, isDue }: { type: CheckType; isDue: boolean }): ReactNode {
  const { records, safety } = useUser();
  const { isLargeText } = useTheme();
  const result = records.latestCheckResults[type];
  const restriction = getCheckRestriction(type, records, safety);
  const title = CHECK_LABELS[type];
  const subtitle = result
    ? formatDatedResult(result, records.profile.units)
    : CHECK_DEFINITIONS[type].summary;
  const chipLabel = restriction ? RESTRICTION_LABELS[restriction] : isDue && 'Retest due';

  return (
    <Card tint={isDue ? 'primary' : undefined}>
      <Touchable
        label={joinLabel(title, subtitle, chipLabel)}
        onPress={() => router.navigate(`/checks/${type}`)}
      >
        <Column>
          <CardHeader
            {...METRIC_ICONS[type]}
            title={title}
            subtitle={subtitle}
            trailing={!isLargeText && <Icon icon={ChevronRight} />}
          />
          {chipLabel ? (
            <Row>
              <Chip
                icon={restriction ? Pause : RotateCcw}
                color={restriction ? 'textSecondary' : 'primary'}
                label={chipLabel}
              />
            </Row>
          ) : null}
        </Column>
      </Touchable>
      {result && (
        <>
          <Divider />
          <LinkRow
            icon={ChartSpline}
            text="See results"
            label={`See results: ${title}`}
            onPress={() => router.navigate(`/checks/${type}/result`)}
          />
        </>
      )}
    </Card>
  );
}
