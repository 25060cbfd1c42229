import { PDF_MARGIN_PT } from '@/lib/services/files/file-service';
import { PALETTES } from '@/lib/theme/palettes';

const colors = PALETTES.daylight;
const { landscape, primary: accentColor } = PALETTES.sunrise;

export const LOGO_SVG = `<svg viewBox="0 0 32 32" aria-hidden="true">
<rect width="32" height="32" fill="${accentColor}"/>
<circle cx="16" cy="14" r="6.5" fill="${landscape.sun}"/>
<path d="M0 15C6 12 10 18 16 18S26 11 32 14V32H0z" fill="${landscape.farHill}"/>
<path d="M0 22C10 20 20 26 32 21V32H0z" fill="${landscape.middleHill}"/>
<path d="M15.5 18C23 22 5 22 9 32H20C12 25 29 22 16.5 18z" fill="${accentColor}"/>
</svg>`;

/** Uses system fonts, because the iOS renderer loads no local files. It is legible in grayscale. */
export const SUMMARY_CSS = `
@page { margin: ${PDF_MARGIN_PT}pt; }
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  font: 9.5pt/1.25 -apple-system, Roboto, "Helvetica Neue", Arial, sans-serif;
  color: ${colors.textPrimary};
  overflow-wrap: break-word;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
  -webkit-text-size-adjust: none;
}
header {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 16pt;
  padding-bottom: 7pt;
  border-bottom: 2pt solid ${accentColor};
}
h1 { font-size: 17pt; overflow-wrap: anywhere; }
h2 { font-size: 11pt; color: ${colors.primary}; break-after: avoid; }
p { margin-top: 2pt; }
.brand { display: flex; flex: none; align-items: center; gap: 6pt; font-size: 14pt; font-weight: 700; }
.brand svg { width: 26pt; height: 26pt; border-radius: 7pt; }
section { margin-top: 9pt; }
section.highlighted { padding: 6pt 8pt; border: 1.5pt solid ${colors.critical}; border-radius: 7pt; }
section.highlighted h2 { color: ${colors.critical}; }
table { width: 100%; border-collapse: collapse; }
section, tr, footer { break-inside: avoid; }
th, td {
  padding: 2pt 8pt 2pt 0;
  border-bottom: 0.5pt solid ${colors.cardBorder};
  text-align: left;
  vertical-align: top;
}
thead th, small, .caption, dt { font-size: 8.5pt; font-weight: 400; color: ${colors.textSecondary}; }
tbody th { width: 30%; overflow-wrap: anywhere; }
small { display: block; }
mark { font-weight: 700; color: inherit; background: ${landscape.sun}; }
dl { display: flex; gap: 4pt; margin-top: 2pt; }
dl div { flex: 1; padding: 3pt 6pt; border-radius: 5pt; background: ${colors.controlBackground}; }
dd { font-weight: 700; }
.caption { margin-top: 3pt; }
footer { margin-top: 9pt; padding-top: 5pt; border-top: 0.5pt solid ${colors.controlBorder}; }
footer h2, footer p { font-size: 8.5pt; font-weight: 700; }
footer ul { padding-left: 10pt; font-size: 7.5pt; color: ${colors.textSecondary}; }
`;
