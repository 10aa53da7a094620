import sortBy from 'lodash/sortBy';

interface Numbered {
  readonly id: string;
  readonly number: string;
}

const DIGITS_COMPARED = 12;

/** Case and spaces do not tell two stand numbers apart. */
export function plainText(text: string): string {
  return text.replace(/\s/g, '').toLowerCase();
}

/** Sorts as 2, 10, 16, 16b, 100. A key, since `Intl.Collator` is slow on Hermes. */
export function countingKey(text: string): string {
  return plainText(text.replace(/\d+/g, (digits) => digits.padStart(DIGITS_COMPARED, '0')));
}

export function byStandNumber<T extends Numbered>(stands: readonly T[]): T[] {
  return sortBy(stands, [({ number }) => countingKey(number), 'id']);
}

/** Real plans repeat numbers, so this only ever leads to a warning. */
export function isNumberRepeated(stands: readonly Numbered[], { id, number }: Numbered): boolean {
  const wanted = plainText(number);
  return stands.some((other) => other.id !== id && plainText(other.number) === wanted);
}
