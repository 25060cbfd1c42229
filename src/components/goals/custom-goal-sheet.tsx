import { type ReactNode, useState } from 'react';

import { DOMAIN_ICONS } from '@/components/icons';
import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { ErrorText } from '@/components/ui/error-text';
import { OptionCard } from '@/components/ui/option-card';
import { Sheet } from '@/components/ui/sheet';
import { Stepper } from '@/components/ui/stepper';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import { DOMAIN_LABELS } from '@/lib/content/labels';
import { DOMAINS } from '@/lib/content/taxonomy';
import { toggleItem } from '@/lib/domain/collections';
import {
  getTargetAgeRule,
  type GoalInput,
  MAX_CUSTOM_DOMAIN_COUNT,
  parseGoalTitle,
} from '@/lib/domain/goals/goal-rules';

interface CustomGoalSheetProps {
  /** Held by the parent, so that closing the sheet loses nothing. */
  draft: GoalInput;
  age: number;
  otherTitles: readonly string[];
  onChange: (draft: GoalInput) => void;
  onSubmit: (input: GoalInput) => void;
  onClose: () => void;
}

export function CustomGoalSheet({
  draft,
  age,
  otherTitles,
  onChange,
  onSubmit,
  onClose,
}: CustomGoalSheetProps): ReactNode {
  const [showsErrors, setShowsErrors] = useState(false);
  const { linkedDomains } = draft;
  const title = parseGoalTitle(draft.customTitle ?? '', otherTitles);

  function submitDraft(): void {
    setShowsErrors(true);
    if (title.ok && linkedDomains.length > 0) onSubmit({ ...draft, customTitle: title.value });
  }

  return (
    <Sheet title="Your own goal" onClose={onClose}>
      <TextField
        label="What do you want to keep doing?"
        hint="For example: Work in my garden"
        value={draft.customTitle ?? ''}
        error={showsErrors && !title.ok ? title.message : null}
        onChangeText={(customTitle) => onChange({ ...draft, customTitle })}
      />
      <Stepper
        label="Until age"
        valueName="target age"
        value={draft.targetAge}
        range={getTargetAgeRule(age)}
        onChange={(targetAge) => onChange({ ...draft, targetAge })}
      />
      <Text variant="bodyStrong">{`What does it take? Choose 1 to ${MAX_CUSTOM_DOMAIN_COUNT}.`}</Text>
      <Column gap="sm">
        {DOMAINS.map((domain) => (
          <OptionCard
            key={domain}
            role="checkbox"
            title={DOMAIN_LABELS[domain]}
            {...DOMAIN_ICONS[domain]}
            isSelected={linkedDomains.includes(domain)}
            disabled={
              !linkedDomains.includes(domain) && linkedDomains.length >= MAX_CUSTOM_DOMAIN_COUNT
            }
            onPress={() => onChange({ ...draft, linkedDomains: toggleItem(linkedDomains, domain) })}
          />
        ))}
      </Column>
      {showsErrors && linkedDomains.length === 0 && (
        <ErrorText message={`Choose 1 to ${MAX_CUSTOM_DOMAIN_COUNT} abilities.`} />
      )}
      {showsErrors && !title.ok && <ErrorText message="Check the name of your goal, at the top." />}
      <Button label="Save goal" onPress={submitDraft} />
    </Sheet>
  );
}
