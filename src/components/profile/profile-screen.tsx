import { type ReactNode, useRef, useState } from 'react';
import type { ScrollView } from 'react-native';

import { Button } from '@/components/ui/button';
import { Screen, type ScreenProps } from '@/components/ui/screen';
import { UnsavedChangesGuard } from '@/components/ui/unsaved-changes-guard';
import {
  createProfileForm,
  parseProfileForm,
  type ProfileErrors,
  type ProfileForm,
} from '@/lib/domain/profile-form';
import { getDefaultUnits } from '@/lib/domain/units';
import { saveProfile } from '@/lib/state/commands/setup';
import { useAppState, useServices } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';

import { ProfileFields } from './profile-fields';

interface ProfileScreenProps extends Pick<ScreenProps, 'title' | 'step' | 'onBack'> {
  submitLabel: string;
  /** Called after each save, so it must be safe to call twice. */
  onSaved: () => void;
}

/** The profile form, for setup and for Settings. */
export function ProfileScreen({
  submitLabel,
  onSaved,
  ...screenProps
}: ProfileScreenProps): ReactNode {
  const { clock, getRegionCode } = useServices();
  const profile = useAppState((state) => state.profile);
  const save = useCommand(saveProfile);
  const [savedForm, setSavedForm] = useState(() =>
    createProfileForm(profile, getDefaultUnits(getRegionCode())),
  );
  const [form, setForm] = useState(savedForm);
  const [errors, setErrors] = useState<ProfileErrors>({});
  const scrollRef = useRef<ScrollView>(null);
  const isSavedRef = useRef(false);

  function changeForm(nextForm: ProfileForm): void {
    isSavedRef.current = false;
    if (nextForm.units !== form.units) setErrors({ birthYear: errors.birthYear });
    setForm(nextForm);
  }

  function submitForm(): void {
    const result = parseProfileForm(form, clock.getNow());
    setErrors(result.ok ? {} : result.errors);
    if (!result.ok) {
      if (result.errors.birthYear) scrollRef.current?.scrollTo({ y: 0 });
      else scrollRef.current?.scrollToEnd();
    } else if (save(result.value).ok) {
      isSavedRef.current = true;
      setSavedForm(form);
      onSaved();
    }
  }

  return (
    <Screen
      {...screenProps}
      subtitle="We compare your results with people like you. It all stays on this phone."
      scrollRef={scrollRef}
      footer={<Button label={submitLabel} onPress={submitForm} />}
    >
      <ProfileFields form={form} errors={errors} onChange={changeForm} />
      <UnsavedChangesGuard hasChanges={form !== savedForm} isSavedRef={isSavedRef} />
    </Screen>
  );
}
