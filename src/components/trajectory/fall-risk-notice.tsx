import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/notice';
import { getFallRiskNote } from '@/lib/domain/explanations/trajectory-text';
import { useUser } from '@/lib/state/context';

export function FallRiskNotice(): ReactNode {
  const { safety, evaluation } = useUser();
  const note = getFallRiskNote(safety, evaluation.inputs);
  return note ? <Notice icon={TriangleAlert} color="AtRisk" message={note} /> : null;
}
