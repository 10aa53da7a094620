import type { Language } from '@/constants/translations/catalogue';
import type { Seen } from '@/domain/sync/local-view';

/** Unsaved work, kept on disk so that it survives a kill. */
export interface Draft<Content = unknown> {
  readonly key: string;
  readonly planId: string;
  /** What the work is called when it is offered again. Version 1.0 stored one language, and no time. */
  readonly title: Readonly<Record<Language, string>> | string;
  readonly changedAt?: string;
  /** The screen that takes it up again. */
  readonly href: string;
  readonly seen: Seen;
  readonly content: Content;
}
