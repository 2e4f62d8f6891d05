/** Opens the system picker on mount. The parent unmounts it on either callback. */
export interface DateTimePickerProps {
  mode: 'date' | 'time' | 'datetime';
  initialValue: Date;
  minimumValue?: Date;
  maximumValue?: Date;
  language: string;
  colorScheme: 'light' | 'dark';
  confirmLabel: string;
  cancelLabel: string;
  onConfirm(value: Date): void;
  onCancel(): void;
}
