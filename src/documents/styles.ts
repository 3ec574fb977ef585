import { lightTheme } from '../theme/themes';

const { colors, tones } = lightTheme;

// The system's web view renders the PDF, and it cannot load the app's fonts.
const BASE_STYLES = `
* { box-sizing: border-box; margin: 0; padding: 0; }
body { font-family: -apple-system, Roboto, 'Helvetica Neue', Arial, sans-serif; overflow-wrap: anywhere; }
svg, img { display: block; }
`;

export const DOCUMENT_STYLES = `${BASE_STYLES}
body { color: ${colors.text}; font-size: 10pt; line-height: 1.45; }
header { display: flex; justify-content: space-between; padding-bottom: 6mm; border-bottom: 2pt solid ${colors.primary}; }
.company { font-size: 17pt; font-weight: 800; line-height: 1.2; margin-bottom: 1.5mm; }
.heading { flex: none; margin-left: 10mm; text-align: right; }
h1 { color: ${colors.primary}; font-size: 17pt; font-weight: 800; line-height: 1.2; margin-bottom: 1.5mm; }
h2, th { color: ${colors.secondaryText}; font-size: 8pt; font-weight: 700; letter-spacing: 0.06em; text-transform: uppercase; }
h2 { margin-bottom: 1.5mm; break-after: avoid; }
section { margin-top: 6mm; }
.muted { color: ${colors.secondaryText}; }
.name { font-size: 11pt; font-weight: 700; }
.columns { display: flex; break-inside: avoid; }
.columns > section { flex: 1; margin-right: 8mm; }
.columns > section:last-child { margin-right: 0; }
.columns > .summary { flex: none; text-align: right; }
.summary p { font-size: 17pt; font-weight: 800; line-height: 1.2; }
.columns > .code { flex: none; width: 24mm; }
table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 2mm 2.5mm; text-align: left; vertical-align: top; }
th { background: ${tones.neutral.fill}; color: ${tones.neutral.text}; }
td { border-bottom: 0.5pt solid ${colors.divider}; }
.number { width: 1%; padding-left: 6mm; text-align: right; white-space: nowrap; font-variant-numeric: tabular-nums; }
.totals { width: 85mm; margin: 2mm 0 0 auto; break-before: avoid; break-inside: avoid; }
.totals p { display: flex; justify-content: space-between; padding: 1mm 2.5mm; }
.totals .discount { color: ${colors.success}; }
.totals .total { margin-top: 1.5mm; padding: 2.5mm; border-radius: 2mm; background: ${tones.info.fill}; color: ${tones.info.text}; font-size: 13pt; font-weight: 800; }
.note { padding: 3mm 4mm; border-left: 2pt solid ${colors.primary}; background: ${tones.neutral.fill}; break-inside: avoid; }
.photos { display: flex; break-inside: avoid; margin-bottom: 3mm; }
figure { width: 32%; margin-right: 2%; font-size: 8.5pt; }
figure:last-child { margin-right: 0; }
figure img { width: 100%; height: 44mm; margin-bottom: 1mm; object-fit: contain; border-radius: 1.5mm; background: ${tones.neutral.fill}; }
.signature { width: 85mm; break-inside: avoid; }
.signature .drawing { height: 22mm; margin-bottom: 1.5mm; border-bottom: 0.75pt solid ${colors.outline}; }
.signature svg { width: 100%; height: 100%; }
.signature path { fill: none; stroke: ${colors.text}; stroke-width: 1.5px; stroke-linecap: round; stroke-linejoin: round; vector-effect: non-scaling-stroke; }
`;

// Thermal printers have no grey. The height keeps a long name from starting a second label.
export const LABEL_STYLES = `${BASE_STYLES}
body { font-size: 8pt; line-height: 1.2; }
main { height: 33.5mm; overflow: hidden; }
.top { display: flex; align-items: center; height: 25mm; }
.code { flex: none; width: 25mm; margin-right: 1mm; }
.details { min-width: 0; }
h1 { font-size: 16pt; font-weight: 800; white-space: nowrap; }
h1.unnumbered { font-size: 8pt; font-weight: 400; white-space: normal; }
.client { max-height: 3.6em; overflow: hidden; font-size: 9pt; font-weight: 700; }
.line { overflow: hidden; white-space: nowrap; text-overflow: ellipsis; }
footer { padding-top: 1mm; border-top: 0.75pt solid; }
`;
