import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/column';
import { ErrorText } from '@/components/ui/error-text';
import { Row } from '@/components/ui/row';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { TextField } from '@/components/ui/text-field';
import type { Sex } from '@/lib/content/taxonomy';
import {
  convertProfileForm,
  type ProfileErrors,
  type ProfileForm,
} from '@/lib/domain/profile-form';
import { createStylesHook } from '@/lib/theme/theme';

import { UnitsControl } from './units-control';

const SEX_OPTIONS: SegmentOption<Sex>[] = [
  { value: 'female', label: 'Female' },
  { value: 'male', label: 'Male' },
  { value: null, label: 'Not given' },
];

interface ProfileFieldsProps {
  form: ProfileForm;
  errors: ProfileErrors;
  onChange: (form: ProfileForm) => void;
}

export function ProfileFields({ form, errors, onChange }: ProfileFieldsProps): ReactNode {
  const styles = useStyles();
  const isMetric = form.units === 'metric';
  const bindField = (
    name: Exclude<keyof ProfileForm, 'sex' | 'units'>,
  ): { value: string; onChangeText: (text: string) => void } => ({
    value: form[name],
    onChangeText: (text) => onChange({ ...form, [name]: text }),
  });

  return (
    <>
      <Card>
        <TextField
          label="Birth year"
          hint="Four digits, such as 1955"
          inputMode="numeric"
          error={errors.birthYear}
          {...bindField('birthYear')}
        />
        <Column gap="sm">
          <Text variant="bodyStrong">Sex (optional)</Text>
          <SegmentedControl
            label="Sex"
            options={SEX_OPTIONS}
            value={form.sex}
            onChange={(sex) => onChange({ ...form, sex })}
          />
        </Column>
      </Card>
      <Card>
        <UnitsControl
          value={form.units}
          onChange={(units) => onChange(convertProfileForm(form, units))}
        />
        <Text variant="secondary">
          Height and weight are optional. They don’t change your scores.
        </Text>
        {isMetric ? (
          <TextField label="Height (cm)" inputMode="decimal" {...bindField('heightCm')} />
        ) : (
          <Row>
            <View style={styles.heightField}>
              <TextField label="Height (feet)" inputMode="numeric" {...bindField('heightFeet')} />
            </View>
            <View style={styles.heightField}>
              <TextField label="Inches" inputMode="decimal" {...bindField('heightInches')} />
            </View>
          </Row>
        )}
        <ErrorText message={errors.height} />
        <TextField
          label={isMetric ? 'Weight (kg)' : 'Weight (lb)'}
          inputMode="decimal"
          error={errors.weight}
          {...bindField('weight')}
        />
      </Card>
    </>
  );
}

const useStyles = createStylesHook(({ isLargeText }) => ({
  heightField: isLargeText ? { alignSelf: 'stretch' } : { flex: 1 },
}));
