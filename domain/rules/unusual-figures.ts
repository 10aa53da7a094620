import { findFieldSpec } from '@/domain/schema/field-tables';

/** The names of those values that are allowed, but that hardly any forest has. */
export function findUnusualFigures(values: object): string[] {
  return Object.entries(values).flatMap(([name, value]) => {
    const spec = findFieldSpec(name);
    const isUnusual =
      (spec?.kind === 'number' && value > (spec.usualMax ?? Infinity)) ||
      (spec?.kind === 'text' && !!value && spec.usualPattern?.test(value) === false);
    return isUnusual ? [name] : [];
  });
}
