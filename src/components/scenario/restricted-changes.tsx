import { Fragment, type ReactNode } from 'react';

import { InputStepButton } from '@/components/abilities/input-step-button';
import { getGroupProps, joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { BEHAVIOR_CHANGES, type BehaviorChangeKey } from '@/lib/content/behavior-changes';
import { getChangeRestriction } from '@/lib/domain/scenario/change-restrictions';
import { useUser } from '@/lib/state/context';

interface RestrictedChangesProps {
  title: string;
  changeKeys: readonly BehaviorChangeKey[];
}

/** Lists those of `changeKeys` that cannot add to a scenario, each with its reason. */
export function RestrictedChanges({ title, changeKeys }: RestrictedChangesProps): ReactNode {
  const user = useUser();
  const rows = changeKeys.flatMap((changeKey) => {
    const restriction = getChangeRestriction(changeKey, user);
    return restriction ? { changeTitle: BEHAVIOR_CHANGES[changeKey].title, restriction } : [];
  });
  if (rows.length === 0) return null;

  return (
    <Section title={title}>
      <Card>
        {rows.map(({ changeTitle, restriction }, index) => (
          <Fragment key={changeTitle}>
            {index > 0 && <Divider />}
            <Column gap="none" {...getGroupProps(joinLabel(changeTitle, restriction.message))}>
              <Text variant="bodyStrong">{changeTitle}</Text>
              <Text variant="secondary">{restriction.message}</Text>
            </Column>
            {restriction.reason === 'missingData' && (
              <InputStepButton step={restriction.missingStep} />
            )}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}
