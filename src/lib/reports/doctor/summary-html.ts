import escapeHtml from 'escape-html';

import type {
  DoctorSummary,
  SummaryBlock,
  SummaryCell,
  SummaryFigure,
  SummarySection,
  SummaryTable,
} from '@/lib/domain/reports/doctor-summary-model';

import { LOGO_SVG, SUMMARY_CSS } from './summary-styles';

function renderCell({ text, detail, isHighlighted }: SummaryCell): string {
  const content = isHighlighted ? `<mark>${escapeHtml(text)}</mark>` : escapeHtml(text);
  return `<td>${content}${detail ? `<small>${escapeHtml(detail)}</small>` : ''}</td>`;
}

function renderTable({ labelHeading, cellHeadings, rows }: SummaryTable): string {
  const head = [labelHeading, ...cellHeadings]
    .map((heading) => `<th scope="col">${escapeHtml(heading)}</th>`)
    .join('');
  const body = rows
    .map(
      ({ label, cells }) =>
        `<tr><th scope="row">${escapeHtml(label)}</th>${cells.map(renderCell).join('')}</tr>`,
    )
    .join('');
  return `<table><thead><tr>${head}</tr></thead><tbody>${body}</tbody></table>`;
}

function renderFigure({ label, value }: SummaryFigure): string {
  return `<div><dt>${escapeHtml(label)}</dt><dd>${escapeHtml(value)}</dd></div>`;
}

function renderBlock(block: SummaryBlock): string {
  switch (block.kind) {
    case 'paragraph':
      return `<p>${escapeHtml(block.text)}</p>`;
    case 'caption':
      return `<p class="caption">${escapeHtml(block.text)}</p>`;
    case 'table':
      return renderTable(block);
    case 'figures':
      return `<dl>${block.figures.map(renderFigure).join('')}</dl>`;
  }
}

function renderSection({ title, blocks, isHighlighted }: SummarySection): string {
  const attributes = isHighlighted ? ' class="highlighted"' : '';
  return `<section${attributes}><h2>${escapeHtml(title)}</h2>${blocks.map(renderBlock).join('')}</section>`;
}

function renderCitations(citations: readonly string[]): string {
  if (citations.length === 0) return '';
  const items = citations.map((citation) => `<li>${escapeHtml(citation)}</li>`).join('');
  return `<h2>Sources</h2><ul>${items}</ul>`;
}

/** Returns a self-contained document. Every string of `summary` is escaped. */
export function renderSummaryHtml(summary: DoctorSummary): string {
  return `<!DOCTYPE html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>${escapeHtml(summary.title)}</title>
<style>${SUMMARY_CSS}</style>
</head>
<body>
<header>
<div><h1>${escapeHtml(summary.title)}</h1><p>${escapeHtml(summary.subtitle)}</p></div>
<div class="brand">${LOGO_SVG}Spryway</div>
</header>
${summary.sections.map(renderSection).join('\n')}
<footer>${renderCitations(summary.citations)}<p>${escapeHtml(summary.disclaimer)}</p></footer>
</body>
</html>`;
}
