import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { Field, type FieldProps, useInputBoxStyles } from './Field';
import { Row } from './Layout';
import { Text } from './Text';

export const CODE_LENGTH = 6;

interface CodeFieldProps extends FieldProps {
  value: string;
  /** Receives at most six digits, whatever was typed, pasted or autofilled. */
  onChange: (code: string) => void;
}

/** Six boxes over one invisible input, so that paste and autofill work. */
export function CodeField({ value, onChange, ...fieldProps }: CodeFieldProps) {
  const boxStyles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const activeIndex = Math.min(value.length, CODE_LENGTH - 1);
  return (
    <Field {...fieldProps}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                boxStyles.box,
                styles.digit,
                isFocused && index === activeIndex && boxStyles.focused,
                !!fieldProps.error && boxStyles.invalid,
              ]}
            >
              <Text variant="heading" maxFontSizeMultiplier={1.4}>
                {value[index]}
              </Text>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={fieldProps.label}
          value={value}
          onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoFocus
          caretHidden
          inputMode="numeric"
          autoComplete="one-time-code"
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  digit: { flex: 1, minHeight: 60, paddingHorizontal: 0, justifyContent: 'center' },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});
