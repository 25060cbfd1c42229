import type { Timestamp } from '@/lib/domain/calendar';

export const SUMMARY_SECTION_KEYS = ['safety', 'checks', 'habits', 'goals', 'question'] as const;
export type SummarySectionKey = (typeof SUMMARY_SECTION_KEYS)[number];

export interface SummaryCell {
  text: string;
  /** A qualifier of `text`, such as its date. */
  detail?: string;
  /** Marks a finding that the doctor should notice. */
  isHighlighted?: boolean;
}

export interface SummaryTable {
  /** The heading of the row labels. */
  labelHeading: string;
  /** One heading for each of a row's `cells`. */
  cellHeadings: string[];
  rows: { label: string; cells: SummaryCell[] }[];
}

export interface SummaryFigure {
  label: string;
  value: string;
}

export type SummaryBlock =
  | { kind: 'paragraph'; text: string }
  | { kind: 'caption'; text: string }
  | ({ kind: 'table' } & SummaryTable)
  | { kind: 'figures'; figures: SummaryFigure[] };

/** One section of the doctor summary as plain text, which the PDF and its preview both render. */
export interface SummarySection {
  key: SummarySectionKey;
  title: string;
  blocks: SummaryBlock[];
  /** Marks the section that the doctor should read first. */
  isHighlighted?: boolean;
}

export interface DoctorSummary {
  title: string;
  /** The user's age and sex, the date, and the start of the records. */
  subtitle: string;
  sections: SummarySection[];
  /** The citation of each reference range in `sections`. */
  citations: string[];
  disclaimer: string;
}

/** Stored as text and never as HTML, so that a backup file cannot put markup into the PDF. */
export interface SavedDoctorSummary extends DoctorSummary {
  createdAt: Timestamp;
}
