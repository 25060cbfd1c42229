import { Fragment, type ReactNode } from 'react';

import { InputStepButton } from '@/components/abilities/input-step-button';
import { ScoreCard } from '@/components/abilities/score-card';
import { SourceLink } from '@/components/sources/source-link';
import { getGroupProps, joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { INDEX_AREA_DEFINITIONS } from '@/lib/content/index-areas';
import { NO_DATA_LABEL } from '@/lib/content/labels';
import type { IndexArea } from '@/lib/content/taxonomy';
import {
  type AreaTerm,
  describeArea,
  listAreaTerms,
  listMissingTermSteps,
} from '@/lib/domain/areas/area-breakdown';
import { useAppState, useUser } from '@/lib/state/context';
import type { ColorToken } from '@/lib/theme/palettes';

import { AREA_ICONS } from './area-icons';

function TermRow({ term, color }: { term: AreaTerm; color: ColorToken }): ReactNode {
  const hasScore = term.score !== null;
  const detail = hasScore ? term.reason : NO_DATA_LABEL;
  return (
    <Column
      gap="xs"
      {...getGroupProps(joinLabel(term.label, hasScore && `${term.score} out of 100`, detail))}
    >
      <Row spaced gap="xs">
        <Text variant="bodyStrong">{term.label}</Text>
        {hasScore && <Text variant="number">{term.score}</Text>}
      </Row>
      {hasScore && <ProgressBar fraction={term.score / 100} color={color} />}
      <Text variant="secondary">{detail}</Text>
    </Column>
  );
}

export function AreaDetail({ area }: { area: IndexArea }): ReactNode {
  const user = useUser();
  const today = useAppState((state) => state.today);
  const { label, description, formula, sourceKeys } = INDEX_AREA_DEFINITIONS[area];
  const terms = listAreaTerms(area, user);

  return (
    <Screen title={label} subtitle={description}>
      <ScoreCard
        {...AREA_ICONS[area]}
        title="Your score"
        score={user.evaluation.index[area]}
        reason={describeArea(area, user, today)}
      />
      <Section title="What goes into your score">
        <Card>
          {terms.map((term, index) => (
            <Fragment key={index}>
              <TermRow term={term} color={AREA_ICONS[area].color} />
              <Divider />
            </Fragment>
          ))}
          <Text variant="secondary">{formula}</Text>
          {listMissingTermSteps(terms).map((step) => (
            <InputStepButton key={step} step={step} />
          ))}
        </Card>
      </Section>
      <Section title="Where this comes from">
        <Card>
          <Text variant="secondary">
            The formula is Spryway’s own planning assumption, informed by this research.
          </Text>
          {sourceKeys.map((sourceKey) => (
            <Fragment key={sourceKey}>
              <Divider />
              <SourceLink sourceKey={sourceKey} />
            </Fragment>
          ))}
        </Card>
      </Section>
    </Screen>
  );
}
