export interface Bilingual<Texts> {
  readonly en: Texts;
  readonly sv: Texts;
}

/** The English texts give the shape, and the compiler holds the Swedish ones to it. */
export function bilingual<Texts>(en: Texts, sv: NoInfer<Texts>): Bilingual<Texts> {
  return { en, sv };
}

/** A value's name. One from a newer server has none, and is shown as it came. */
export function nameOf(names: Readonly<Record<string, string>>, value: string): string {
  return Object.hasOwn(names, value) ? names[value] : value;
}
