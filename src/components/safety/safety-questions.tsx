import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { Divider } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { Row } from '@/components/ui/row';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { SAFETY_QUESTIONS } from '@/lib/content/check-in-questions';
import { EMERGENCY_SIGNS } from '@/lib/content/emergency-signs';
import { SAFETY_TRIGGERS } from '@/lib/content/taxonomy';
import type { SafetyAnswers } from '@/lib/domain/entities';
import { createStylesHook } from '@/lib/theme/theme';

import { CallButton } from './call-button';

export const UNANSWERED_SAFETY_MESSAGE = 'Answer yes or no to all four questions.';

interface SafetyQuestionsProps {
  answers: Partial<SafetyAnswers>;
  onChange: (answers: Partial<SafetyAnswers>) => void;
}

/** The four yes-or-no questions. A "yes" shows its emergency signs before anything is saved. */
export function SafetyQuestions({ answers, onChange }: SafetyQuestionsProps): ReactNode {
  const styles = useStyles();
  return (
    <Card>
      {SAFETY_TRIGGERS.map((trigger, index) => {
        const question = SAFETY_QUESTIONS[trigger];
        const options = [
          { value: true, label: 'Yes', accessibilityLabel: `${question} Yes` },
          { value: false, label: 'No', accessibilityLabel: `${question} No` },
        ];
        return (
          <Fragment key={trigger}>
            {index > 0 && <Divider />}
            <Row>
              <Column fill>
                <Text variant="bodyStrong">{question}</Text>
              </Column>
              <View style={styles.options}>
                <SegmentedControl
                  label={question}
                  options={options}
                  value={answers[trigger]}
                  color={answers[trigger] ? 'critical' : 'primary'}
                  onChange={(answer) => onChange({ ...answers, [trigger]: answer })}
                />
              </View>
            </Row>
            {answers[trigger] && (
              <Notice
                isAnnounced
                icon={ShieldAlert}
                color="critical"
                title="Get help now if any of this is true"
                message={EMERGENCY_SIGNS[trigger].signs.join(' ')}
              >
                <CallButton line="emergency" />
              </Notice>
            )}
          </Fragment>
        );
      })}
    </Card>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  options: isLargeText ? { alignSelf: 'stretch' } : { width: 136 },
}));
