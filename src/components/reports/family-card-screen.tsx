import { type ReactNode, useRef, useState } from 'react';
import type { ScrollView, View } from 'react-native';

import { OptionCard } from '@/components/ui/option-card';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { toggleItem } from '@/lib/domain/collections';
import {
  buildFamilyCard,
  DEFAULT_FAMILY_CARD_PARTS,
  describeFamilyCardPart,
  FAMILY_CARD_PARTS,
  type FamilyCardPart,
} from '@/lib/domain/reports/family-card';
import type { GeneratedFile } from '@/lib/services/files/file-service';
import { captureFamilyCard } from '@/lib/state/commands/reports';
import { useAppState, useRuntime, useUser } from '@/lib/state/context';
import { ThemeProvider } from '@/lib/theme/theme';

import { FamilyCard } from './family-card';
import { ShareButton } from './share-button';
import { useFileSharing } from './use-file-sharing';

const PART_OPTIONS: Record<FamilyCardPart, { title: string; emptyText: string }> = {
  goals: { title: 'My goals', emptyText: 'No goals yet' },
  effort: { title: 'My effort', emptyText: 'Log an action or a check-in to add this' },
  improvements: { title: 'What got better', emptyText: 'Appears after a check improves' },
  outlook: { title: 'Where I’m heading', emptyText: 'Do the ability checks to add this' },
};

export function FamilyCardScreen(): ReactNode {
  const runtime = useRuntime();
  const user = useUser();
  const today = useAppState((state) => state.today);
  const sharing = useFileSharing('We couldn’t make the picture. Please try again.');
  const cardRef = useRef<View>(null);
  const scrollRef = useRef<ScrollView>(null);
  const [selectedParts, setSelectedParts] = useState(DEFAULT_FAMILY_CARD_PARTS);

  const fullContent = buildFamilyCard(user, today, FAMILY_CARD_PARTS);
  const content = buildFamilyCard(user, today, selectedParts);
  const isEmpty = FAMILY_CARD_PARTS.every((part) => content[part].length === 0);

  function captureCard(): Promise<GeneratedFile> {
    if (!cardRef.current) throw new Error('cardRef.current is null because the card is unmounted');
    // The capture of a view that is off screen can be blank.
    scrollRef.current?.scrollTo({ y: 0, animated: false });
    return captureFamilyCard(runtime, cardRef.current);
  }

  return (
    <Screen
      title="Family card"
      subtitle="They see only what is on this picture."
      scrollRef={scrollRef}
      footer={
        <ShareButton
          label={isEmpty ? 'Choose something to share' : 'Share card'}
          disabled={isEmpty}
          sharing={sharing}
          createFile={captureCard}
        />
      }
    >
      <ThemeProvider paletteKey="sunrise">
        <FamilyCard content={content} captureRef={cardRef} />
      </ThemeProvider>
      <Section title="What to include">
        {FAMILY_CARD_PARTS.map((part) => {
          const description = describeFamilyCardPart(fullContent, part);
          return (
            <OptionCard
              key={part}
              role="checkbox"
              title={PART_OPTIONS[part].title}
              subtitle={description ?? PART_OPTIONS[part].emptyText}
              disabled={description === null}
              isSelected={content[part].length > 0}
              onPress={() => setSelectedParts(toggleItem(selectedParts, part))}
            />
          );
        })}
      </Section>
    </Screen>
  );
}
