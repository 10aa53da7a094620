// Jest finds this by its path. On Android the real module throws as soon as it is imported.
export const DateTimePickerAndroid = { open: (): void => undefined };

export default function DateTimePicker(): null {
  return null;
}
