import { type ReactNode, useState } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { createStylesHook, useTheme } from '@/lib/theme/theme';
import { MIN_BUTTON_HEIGHT, RADII, SPACING } from '@/lib/theme/tokens';
import { TEXT_VARIANTS } from '@/lib/theme/typography';

import { Column } from './column';
import { ErrorText } from './error-text';
import { Text } from './text';

interface TextFieldProps extends Omit<TextInputProps, 'style'> {
  label: string;
  hint?: string;
  error?: string | null;
}

/** A labeled input. On iOS its return key type also adds a Done bar that closes the number pad. */
export function TextField({ label, hint, error, ...props }: TextFieldProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const isNumeric = props.inputMode === 'numeric' || props.inputMode === 'decimal';
  const { fontFamily, fontSize, maxFontSizeMultiplier } =
    TEXT_VARIANTS[isNumeric ? 'number' : 'body'];

  return (
    <Column gap="sm">
      <Text variant="bodyStrong">{label}</Text>
      <TextInput
        aria-label={label}
        returnKeyType="done"
        keyboardAppearance={colors.isDark ? 'dark' : 'light'}
        placeholderTextColor={colors.textSecondary}
        selectionColor={colors.primary}
        maxFontSizeMultiplier={maxFontSizeMultiplier}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[
          styles.input,
          { fontFamily, fontSize },
          isFocused && styles.focused,
          Boolean(error) && styles.invalid,
          props.editable === false && styles.disabled,
        ]}
        {...props}
      />
      <ErrorText message={error} />
      {hint ? <Text variant="secondary">{hint}</Text> : null}
    </Column>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  input: {
    width: '100%',
    minHeight: MIN_BUTTON_HEIGHT,
    paddingVertical: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderRadius: RADII.control,
    borderColor: colors.controlBorder,
    backgroundColor: colors.controlBackground,
    color: colors.textPrimary,
  },
  focused: { borderColor: colors.primary },
  disabled: { borderColor: colors.cardBorder, backgroundColor: 'transparent' },
  invalid: { borderColor: colors.AtRisk },
}));
