import { type ComponentType, createContext, type Ref } from 'react';
import { Switch, type SwitchProps, TextInput, type TextInputProps } from 'react-native';

export interface DatePickerProps {
  title: string;
  /** The date shown first, as YYYY-MM-DD. */
  initialDate: string;
  minimumDate?: string;
  maximumDate?: string;
  onPick: (date: string) => void;
  onCancel: () => void;
}

export type TextInputComponent = ComponentType<TextInputProps & { ref?: Ref<TextInput> }>;

/** Inputs that the entry point supplies. `DatePicker` is open for as long as it is mounted. */
export interface PlatformInputs {
  DatePicker: ComponentType<DatePickerProps>;
  SheetTextInput: TextInputComponent;
  Switch: ComponentType<SwitchProps>;
}

export const PlatformInputsContext = createContext<PlatformInputs>({
  DatePicker: () => null,
  SheetTextInput: TextInput,
  Switch,
});
