import { useMutation } from '@tanstack/react-query';
import Phone from 'lucide-react-native/icons/phone';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/button';
import { ErrorText } from '@/components/ui/error-text';
import { getCrisisNumber, getEmergencyNumber } from '@/lib/domain/safety/emergency-contacts';
import { useServices } from '@/lib/state/context';

/** Dials the emergency number or the crisis line of the device's region. */
export function CallButton({ line }: { line: 'emergency' | 'crisis' }): ReactNode {
  const { getRegionCode, openUrl } = useServices();
  const regionCode = getRegionCode();
  const phoneNumber =
    line === 'emergency' ? getEmergencyNumber(regionCode) : getCrisisNumber(regionCode);
  const call = useMutation({ mutationFn: () => openUrl(`tel:${phoneNumber.replaceAll(' ', '')}`) });

  return (
    <>
      <Button
        variant={line === 'emergency' ? 'critical' : 'outline'}
        icon={Phone}
        label={`Call ${phoneNumber}`}
        onPress={() => call.mutate()}
      />
      {call.isError && (
        <ErrorText message={`The call didn’t start. Dial ${phoneNumber} from any phone.`} />
      )}
    </>
  );
}
