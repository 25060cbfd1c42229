import type { ReactNode } from 'react';

import { CheckCard } from '@/components/checks/check-card';
import { SafetyBanner } from '@/components/safety/safety-banner';
import { Screen } from '@/components/ui/screen';
import { CHECK_TYPES } from '@/lib/content/taxonomy';
import { parseLocalDate } from '@/lib/domain/calendar';
import { listDueChecks } from '@/lib/domain/checks/check-rules';
import { useAppState, useUser } from '@/lib/state/context';

export default function ChecksScreen(): ReactNode {
  const user = useUser();
  const dueTypes = listDueChecks(user, parseLocalDate(useAppState((state) => state.today)));
  return (
    <Screen
      title="Ability checks"
      subtitle="Short tests you can do at home. Repeat them every 4 weeks."
    >
      <SafetyBanner />
      {CHECK_TYPES.map((type) => (
        <CheckCard key={type} type={type} isDue={dueTypes.includes(type)} />
      ))}
    </Screen>
  );
}
