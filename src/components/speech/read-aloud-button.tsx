import { useFocusEffect } from 'expo-router';
import Volume2 from 'lucide-react-native/icons/volume-2';
import VolumeX from 'lucide-react-native/icons/volume-x';
import { type ReactNode, useCallback, useState } from 'react';

import { Button } from '@/components/ui/button';
import { useServices } from '@/lib/state/context';
import { useLifecycleTransition } from '@/lib/state/use-lifecycle-transition';

import { useScreenReaderEnabled } from './use-screen-reader-enabled';

/** Speaks `text` on request. It is absent with a screen reader, which reads the same text. */
export function ReadAloudButton({
  text,
  autoPlay = false,
}: {
  text: string;
  autoPlay?: boolean;
}): ReactNode {
  const { cues } = useServices();
  const isScreenReaderEnabled = useScreenReaderEnabled();
  const [isReading, setIsReading] = useState(autoPlay);
  const shouldSpeak = isReading && isScreenReaderEnabled === false;

  useLifecycleTransition('background', () => setIsReading(false));
  useFocusEffect(
    useCallback(() => {
      if (!shouldSpeak) return undefined;
      cues.speak(text, () => setIsReading(false));
      return cues.stop;
    }, [cues, shouldSpeak, text]),
  );
  if (isScreenReaderEnabled) return null;

  return (
    <Button
      variant="tonal"
      icon={isReading ? VolumeX : Volume2}
      label={isReading ? 'Stop reading' : 'Read aloud'}
      onPress={() => setIsReading(!isReading)}
    />
  );
}
