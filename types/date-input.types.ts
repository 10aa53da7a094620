export interface DateInputProps {
  /** The accessible name. */
  readonly label: string;
  /** What the closed control reads on a phone. */
  readonly text: string;
  readonly value: Date;
  readonly minimumDate?: Date;
  readonly maximumDate?: Date;
  readonly startOnYear?: boolean;
  readonly onChange: (date: Date) => void;
}
