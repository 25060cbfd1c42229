import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { CardHeader } from '@/components/ui/card-header';
import { TextList } from '@/components/ui/text-list';
import { listDoctorNotes } from '@/lib/domain/explanations/doctor-notes';
import { useUser } from '@/lib/state/context';

export function DoctorNotesCard(): ReactNode {
  const user = useUser();
  return (
    <Card tint="mind">
      <CardHeader icon={ClipboardList} color="mind" title="What to tell them" />
      <TextList items={listDoctorNotes(user)} color="mind" />
    </Card>
  );
}
