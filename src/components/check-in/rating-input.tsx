import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/column';
import { type AnswerInputProps, NumberOptions } from '@/components/ui/number-options';
import { ProgressBar } from '@/components/ui/progress-bar';
import { Row } from '@/components/ui/row';
import { Text } from '@/components/ui/text';
import { useTheme } from '@/lib/theme/theme';
import { MIN_TARGET_SIZE } from '@/lib/theme/tokens';

const RATINGS = [1, 2, 3, 4, 5];
const THUMB_SIZE = 34;

/** A 1 to 5 rating. The screen reader gets the buttons only, because a slider has no empty state. */
export function RatingInput({
  ratingLabels,
  ...inputProps
}: AnswerInputProps & { ratingLabels: readonly string[] }): ReactNode {
  const { colors, isLargeText } = useTheme();
  const { color, value, onChange } = inputProps;
  const getRatingLabel = (rating: number): string => ratingLabels[rating - 1] ?? '';

  return (
    <>
      <Column gap="none" centered aria-hidden style={styles.readout}>
        <Text
          variant={value ? 'display' : 'headline'}
          color={value ? color : 'textSecondary'}
          centered
        >
          {value ? getRatingLabel(value) : 'Choose one'}
        </Text>
        <Text variant="numberSmall" color="textSecondary">
          {value ? `${value} of 5` : '1 to 5'}
        </Text>
      </Column>
      <View aria-hidden style={styles.sliderFrame}>
        <View style={styles.track}>
          <ProgressBar fraction={((value ?? 1) - 1) / 4} color={color} />
        </View>
        <Slider
          minimumValue={1}
          maximumValue={5}
          step={1}
          tapToSeek
          value={value ?? 3}
          minimumTrackTintColor="transparent"
          maximumTrackTintColor="transparent"
          thumbTintColor={value ? colors.textPrimary : colors.controlBorder}
          thumbSize={THUMB_SIZE}
          onValueChange={onChange}
          style={styles.slider}
        />
      </View>
      <NumberOptions
        {...inputProps}
        options={RATINGS}
        getOptionLabel={(rating) => `${rating}, ${getRatingLabel(rating)}`}
      />
      <Row spaced aria-hidden>
        {[1, 5].map((rating) => (
          <Text key={rating} variant="secondary">
            {isLargeText ? `${rating}: ${getRatingLabel(rating)}` : getRatingLabel(rating)}
          </Text>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  readout: { minHeight: 76, justifyContent: 'center' },
  sliderFrame: { justifyContent: 'center', marginHorizontal: '4%' },
  // Replaces the native track, which is too thin to see well.
  track: { position: 'absolute', left: THUMB_SIZE / 2, right: THUMB_SIZE / 2 },
  slider: { height: MIN_TARGET_SIZE },
});
