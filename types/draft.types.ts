import type { Seen } from '@/domain/sync/local-view';

/** Unsaved work, kept on disk so that it survives a kill. */
export interface Draft<Content = unknown> {
  readonly key: string;
  readonly planId: string;
  /** What the work is called when it is offered again. */
  readonly title: string;
  /** The screen that takes it up again. */
  readonly href: string;
  readonly seen: Seen;
  readonly content: Content;
}
