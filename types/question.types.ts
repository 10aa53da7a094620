/** The words of a dialog. */
export interface Prompt {
  readonly title: string;
  readonly message?: string;
  /** One line each, for what would be removed or changed. */
  readonly items?: readonly string[];
}

export interface Question extends Prompt {
  readonly confirmLabel: string;
  readonly cancelLabel?: string;
  readonly destructive?: boolean;
}

/** A button, or with a picture a row above the buttons. */
export interface Answer<Value> {
  readonly value: Value;
  /** "Cancel" by default. */
  readonly label?: string;
  readonly tone?: 'primary' | 'grey' | 'danger';
  readonly svg?: string;
  readonly detail?: string;
}
