import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { MethodCard } from '@/components/sources/method-card';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { METHOD_GROUPS } from '@/lib/content/methods';

export default function SourcesScreen(): ReactNode {
  return (
    <Screen
      icon={BookOpen}
      color="recovery"
      title="Sources"
      subtitle="Every formula and norm behind your results."
    >
      <Notice message="Spryway is a planning tool, not a medical device. Its scores have not been clinically validated." />
      {METHOD_GROUPS.map(({ title, methods }) => (
        <Section key={title} title={title}>
          {methods.map((method) => (
            <MethodCard key={method.title} method={method} />
          ))}
        </Section>
      ))}
    </Screen>
  );
}
