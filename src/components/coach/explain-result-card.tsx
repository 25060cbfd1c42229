import { skipToken, useQuery } from '@tanstack/react-query';
import MessageCircleHeart from 'lucide-react-native/icons/message-circle-heart';
import type { ReactNode } from 'react';

import { joinLabel } from '@/components/ui/accessibility';
import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { LoadingState } from '@/components/ui/loading-state';
import { Text } from '@/components/ui/text';
import type { Domain } from '@/lib/content/taxonomy';
import { explainDomain } from '@/lib/domain/coach/explain-domain';
import { generateValidReply } from '@/lib/services/explainer/model-requests';
import { useServices } from '@/lib/state/context';
import { useCoachContext } from '@/lib/state/use-coach-context';
import { useModelAvailable } from '@/lib/state/use-model-available';

const TITLE = 'In plain words';

/** Explains the score of `domain`, if it has one, with a model reply or the template. Uses no quota. */
export function ExplainResultCard({ domain }: { domain: Domain }): ReactNode {
  const { explainer } = useServices();
  const context = useCoachContext();
  const canUseModel = useModelAvailable() && !context.safety.isPaused;
  const explanation = explainDomain(domain, context);
  const input = canUseModel ? explanation?.modelInput : undefined;
  const { data: replyText, isLoading } = useQuery({
    queryKey: ['explanation', input],
    queryFn: input ? () => generateValidReply(explainer, input) : skipToken,
    staleTime: Infinity,
  });
  if (!explanation) return null;

  const text = replyText ?? explanation.templateText;
  const subtitle = replyText ? 'Written by AI on this phone' : undefined;

  return (
    <Card label={isLoading ? undefined : joinLabel(TITLE, subtitle, text)}>
      <CardHeader icon={MessageCircleHeart} color={domain} title={TITLE} subtitle={subtitle} />
      {isLoading ? <LoadingState message="Looking at your results…" /> : <Text>{text}</Text>}
    </Card>
  );
}
