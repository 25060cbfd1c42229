import List from 'lucide-react-native/icons/list';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/ui/button';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/row';
import { Section } from '@/components/ui/section';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable, type TouchableProps } from '@/components/ui/touchable';
import type { CoachQuestion } from '@/lib/domain/coach/coach-types';
import { getQuestionText, listQuestionTopics } from '@/lib/domain/coach/question-library';
import { suggestQuestions } from '@/lib/domain/coach/suggest-questions';
import { useCoachContext } from '@/lib/state/use-coach-context';
import { applyOpacity } from '@/lib/theme/palettes';
import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { MIN_BUTTON_HEIGHT, RADII, SPACING } from '@/lib/theme/tokens';

interface QuestionPickerProps {
  askedTexts: readonly string[];
  remainingCount: number;
  disabled: boolean;
  onSelect: (question: CoachQuestion) => void;
}

function QuestionButton(props: Pick<TouchableProps, 'label' | 'disabled' | 'onPress'>): ReactNode {
  const styles = useStyles();
  const { isLargeText } = useTheme();
  return (
    <Touchable {...props} style={[styles.question, props.disabled && styles.disabled]}>
      <Row spaced>
        <Text variant="label" color={props.disabled ? 'textSecondary' : 'textPrimary'}>
          {props.label}
        </Text>
        {!isLargeText && !props.disabled && (
          <Icon icon={SendHorizontal} color="primary" size={22} />
        )}
      </Row>
    </Touchable>
  );
}

/** The most relevant questions, and a sheet with all of them by topic. */
export function QuestionPicker({
  askedTexts,
  remainingCount,
  disabled,
  onSelect,
}: QuestionPickerProps): ReactNode {
  const context = useCoachContext();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // The counter in the screen's header scrolls out of view as the conversation grows.
  const showsCount = askedTexts.length > 0 && remainingCount > 0 && remainingCount < Infinity;

  function renderQuestion(question: CoachQuestion): ReactNode {
    const text = getQuestionText(question, context);
    return (
      <QuestionButton
        key={text}
        label={text}
        disabled={disabled}
        onPress={() => {
          setIsSheetOpen(false);
          onSelect(question);
        }}
      />
    );
  }

  return (
    <Section
      title={remainingCount > 0 ? 'You could ask' : 'On Monday, you could ask'}
      detail={showsCount ? `${remainingCount} left` : undefined}
    >
      {suggestQuestions(context, askedTexts).map(renderQuestion)}
      <Button
        variant="tonal"
        icon={List}
        label="See all questions"
        disabled={disabled}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <Sheet title="All questions" onClose={() => setIsSheetOpen(false)}>
          {listQuestionTopics(context).map(({ title, questions }) => (
            <Section key={title} title={title}>
              {questions.map(renderQuestion)}
            </Section>
          ))}
        </Sheet>
      )}
    </Section>
  );
}

const useStyles = createStylesHook(({ colors, cardPadding }) => ({
  question: {
    minHeight: MIN_BUTTON_HEIGHT,
    paddingVertical: SPACING.sm,
    paddingHorizontal: cardPadding,
    borderWidth: 1,
    borderRadius: RADII.card,
    borderColor: applyOpacity(colors.controlBorder, 0.7),
  },
  disabled: { borderColor: colors.cardBorder },
}));
