import type { ReactNode } from 'react';

import { DOMAIN_ICONS } from '@/components/icons';
import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { ListCard } from '@/components/ui/list-card';
import { Section } from '@/components/ui/section';
import { Text } from '@/components/ui/text';
import { getAction } from '@/lib/content/actions/action-library';
import { DOMAIN_LABELS } from '@/lib/content/labels';
import type { DomainEffort } from '@/lib/domain/reports/effort';
import { formatDomainEffort } from '@/lib/domain/reports/report-text';

/** Titled by the action when the domain has one, and by the domain when it has several. */
function DomainEffortCard({ effort }: { effort: DomainEffort }): ReactNode {
  const actionTitles = effort.actionKeys.map((key) => getAction(key).title).join(', ');
  const header = { ...DOMAIN_ICONS[effort.domain], subtitle: formatDomainEffort(effort) };
  if (effort.actionKeys.length === 1) return <ListCard {...header} title={actionTitles} />;

  const title = DOMAIN_LABELS[effort.domain];
  return (
    <Card label={joinLabel(title, header.subtitle, actionTitles)}>
      <CardHeader {...header} title={title} />
      <Text variant="label" color="textSecondary">
        {actionTitles}
      </Text>
    </Card>
  );
}

/** Lists only the actions that the user logged or finished. Renders nothing without any. */
export function LoggedActionsSection({ domains }: { domains: readonly DomainEffort[] }): ReactNode {
  if (domains.length === 0) return null;
  return (
    <Section title="What you did">
      {domains.map((effort) => (
        <DomainEffortCard key={effort.domain} effort={effort} />
      ))}
    </Section>
  );
}
