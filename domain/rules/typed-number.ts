import type { NumberRange } from '@/domain/schema/field-spec';

const DECIMAL = /^[-+]?(\d+([.,]\d*)?|[.,]\d+)$/;
const SPACED_THOUSANDS = /^[-+]?\d{1,3}(\s\d{3})+([.,]\d*)?$/;
const THOUSANDS_OR_DECIMALS = /^\s*\+?[1-9]\d{0,2}[.,]\d{3}\s*$/;

/** "2,000" is two thousand to some and two to others, unless the field has no room for thousands. */
export function isAmbiguousNumber(text: string, { max }: NumberRange): boolean {
  return THOUSANDS_OR_DECIMALS.test(text) && Number(text.replace(/\D/g, '')) <= max;
}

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
