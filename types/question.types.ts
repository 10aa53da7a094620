export interface Question {
  readonly title: string;
  readonly message?: string;
  /** One line each, for what would be removed or changed. */
  readonly items?: readonly string[];
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly destructive?: boolean;
}
