export type SummarySectionKey = 'safety' | 'checks' | 'habits' | 'goals' | 'question';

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
