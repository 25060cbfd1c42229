import * as z from 'zod/mini';

import {
  type SavedDoctorSummary,
  SUMMARY_SECTION_KEYS,
} from '@/lib/domain/reports/doctor-summary-model';

const isHighlighted = z.optional(z.boolean());
const cellSchema = z.object({ text: z.string(), detail: z.optional(z.string()), isHighlighted });

const blockSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.enum(['paragraph', 'caption']), text: z.string() }),
  z.object({
    kind: z.literal('table'),
    labelHeading: z.string(),
    cellHeadings: z.array(z.string()),
    rows: z.array(z.object({ label: z.string(), cells: z.array(cellSchema) })),
  }),
  z.object({
    kind: z.literal('figures'),
    figures: z.array(z.object({ label: z.string(), value: z.string() })),
  }),
]);

export const savedDoctorSummarySchema: z.ZodMiniType<SavedDoctorSummary> = z.object({
  title: z.string(),
  subtitle: z.string(),
  sections: z.array(
    z.object({
      key: z.enum(SUMMARY_SECTION_KEYS),
      title: z.string(),
      blocks: z.array(blockSchema),
      isHighlighted,
    }),
  ),
  citations: z.array(z.string()),
  disclaimer: z.string(),
  createdAt: z.int(),
});
