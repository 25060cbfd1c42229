import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Column } from '@/components/ui/column';
import { ErrorText } from '@/components/ui/error-text';
import { IconButton } from '@/components/ui/icon-button';
import { TextField } from '@/components/ui/text-field';
import { MAX_QUESTION_LENGTH, parseQuestionText } from '@/lib/domain/coach/typed-question';
import { useTheme } from '@/lib/theme/theme';
import { SPACING } from '@/lib/theme/tokens';

const LENGTH_HINT = `Up to ${MAX_QUESTION_LENGTH} characters`;

interface QuestionInputProps {
  disabled: boolean;
  /** The field keeps its text unless this resolves to true. */
  onSend: (text: string) => Promise<boolean>;
}

export function QuestionInput({ disabled, onSend }: QuestionInputProps): ReactNode {
  const { isLargeText } = useTheme();
  const [text, setText] = useState('');
  const [errorMessage, setErrorMessage] = useState<string | null>(null);

  async function submitText(): Promise<void> {
    const result = parseQuestionText(text);
    setErrorMessage(result.ok ? null : result.message);
    if (!result.ok) return;
    Keyboard.dismiss();
    if (await onSend(result.value)) setText('');
  }
  const sendProps = {
    label: 'Send',
    icon: SendHorizontal,
    disabled,
    onPress: () => void submitText(),
  };

  return (
    <Column gap="sm">
      <View style={styles.row}>
        <Column fill>
          <TextField
            label="Ask in your own words"
            placeholder={isLargeText ? undefined : LENGTH_HINT}
            hint={isLargeText ? LENGTH_HINT : undefined}
            multiline={isLargeText}
            submitBehavior="submit"
            returnKeyType="send"
            value={text}
            editable={!disabled}
            aria-disabled={disabled}
            onChangeText={(newText) => {
              setText(newText);
              setErrorMessage(null);
            }}
            onSubmitEditing={sendProps.onPress}
          />
        </Column>
        {!isLargeText && <IconButton filled {...sendProps} />}
      </View>
      <ErrorText message={errorMessage} />
      {isLargeText && <Button {...sendProps} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: SPACING.sm },
});
