import { COLORS } from ".";

export const STATEMENT_STYLES = `
  @page { margin: 14mm; }
  * { -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { margin: 0; font: 10.5px/1.45 -apple-system, Roboto, "Noto Sans", "Noto Sans Arabic", sans-serif; color: ${COLORS.text}; }
  header { display: flex; align-items: center; gap: 10px; padding-bottom: 10px; border-bottom: 3px solid ${COLORS.navy}; }
  header strong { flex: 1; font-size: 22px; color: ${COLORS.navy}; }
  h1 { margin: 16px 0 10px; font-size: 20px; }
  h2 { margin: 18px 0 6px; font-size: 13px; color: ${COLORS.navy}; break-after: avoid; }
  dl { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 8px 20px; margin: 0; padding: 12px 16px;
    border: 1px solid ${COLORS.goldEdge}; border-radius: 10px; background: ${COLORS.cream}; }
  dt, header span, footer { color: ${COLORS.textSecondary}; }
  dd { margin: 0; font-size: 14px; font-weight: 700; color: ${COLORS.navy}; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3px 7px; text-align: start; vertical-align: top; overflow-wrap: break-word; }
  th { background: ${COLORS.navy}; color: ${COLORS.white}; }
  th:first-child { width: 24%; }
  tr { break-inside: avoid; }
  tbody tr:nth-child(even) { background: ${COLORS.tint}; }
  section { break-inside: avoid; }
  footer { margin-top: 18px; }`;
