const DECIMAL = /^[-+]?(\d+([.,]\d*)?|[.,]\d+)$/;
const SPACED_THOUSANDS = /^[-+]?\d{1,3}(\s\d{3})+([.,]\d*)?$/;

/**
 * Reads a number as people type it: comma or point for decimals, spaces around it or between
 * thousands. Empty is unknown (null); anything else is not a number (undefined).
 */
export function parseTypedNumber(text: string): number | null | undefined {
  const trimmed = text.trim().replace('−', '-');
  if (trimmed === '') return null;
  if (!DECIMAL.test(trimmed) && !SPACED_THOUSANDS.test(trimmed)) return undefined;
  return Number(trimmed.replace(/\s/g, '').replace(',', '.'));
}
