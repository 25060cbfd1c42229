import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { UnitsControl } from '@/components/profile/units-control';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { Column } from '@/components/ui/column';
import { Section } from '@/components/ui/section';
import { SegmentedControl } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { saveSettings } from '@/lib/state/commands/settings';
import { saveProfile } from '@/lib/state/commands/setup';
import { useUser } from '@/lib/state/context';
import { useCommand } from '@/lib/state/use-command';

import { PalettePicker } from './palette-picker';

const CUE_OPTIONS = [
  { value: true, label: 'On', accessibilityLabel: 'Spoken cues on' },
  { value: false, label: 'Off', accessibilityLabel: 'Spoken cues off' },
];

export function DisplaySection(): ReactNode {
  const { profile, settings } = useUser().records;
  const { fontScale } = useWindowDimensions();
  const changeProfile = useCommand(saveProfile);
  const changeSettings = useCommand(saveSettings);

  return (
    <Section title="Display and sound">
      <Card>
        <UnitsControl
          value={profile.units}
          onChange={(units) => changeProfile({ ...profile, units })}
        />
        <Column gap="sm">
          <Text variant="bodyStrong">Colors</Text>
          <PalettePicker
            value={settings.paletteKey}
            onChange={(paletteKey) => changeSettings({ paletteKey })}
          />
        </Column>
        <Column gap="sm">
          <Text variant="bodyStrong">Spoken cues during checks</Text>
          <SegmentedControl
            label="Spoken cues"
            options={CUE_OPTIONS}
            value={settings.spokenCuesEnabled}
            onChange={(spokenCuesEnabled) => changeSettings({ spokenCuesEnabled })}
          />
        </Column>
      </Card>
      <Card>
        <CardHeader
          icon={ALargeSmall}
          color="mind"
          title="Text size"
          subtitle={`${Math.round(fontScale * 100)}% of the standard size`}
        />
        <Text>This is how text looks in Spryway.</Text>
        <Text variant="secondary">
          Spryway follows your phone’s text size. To change it, open your phone’s Settings and look
          under Display.
        </Text>
      </Card>
    </Section>
  );
}
