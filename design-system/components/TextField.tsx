import { type Ref, use, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { countCodePoints } from '@/utils/text';

import { Field, type FieldProps, useInputBoxStyles } from './Field';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { IsInSheetContext } from './Sheet';
import { Text } from './Text';
import { PlatformInputsContext } from '../theme/platformInputs';
import { createStyles, useColors } from '../theme/theme';
import { radii, sizes, spacing } from '../tokens/metrics';
import { typography } from '../tokens/typography';

/** A text input with the theme's type and no box. Inside a sheet it also moves the sheet. */
export function BareTextInput({ style, ...rest }: TextInputProps & { ref?: Ref<TextInput> }) {
  const colors = useColors();
  const styles = useStyles();
  const { SheetTextInput } = use(PlatformInputsContext);
  const Input = use(IsInSheetContext) ? SheetTextInput : TextInput;
  return (
    <Input
      placeholderTextColor={colors.placeholder}
      maxFontSizeMultiplier={2}
      {...rest}
      style={[styles.input, style]}
    />
  );
}

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, 'style'> {
  prefix?: string;
  suffix?: string;
  /** Shows a counter. Typing past it stays possible, so that pasted text is never cut. */
  characterLimit?: number;
  isLarge?: boolean;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, error, hint, prefix, suffix, characterLimit, isLarge, ...inputProps } = props;
  const styles = useStyles();
  const boxStyles = useInputBoxStyles();
  const [isFocused, setIsFocused] = useState(false);
  const characterCount = countCodePoints(props.value?.trim() ?? '');

  return (
    <Field
      label={label}
      error={error}
      hint={hint}
      counter={characterLimit ? `${characterCount} / ${characterLimit}` : undefined}
    >
      <View style={[boxStyles.box, isFocused && boxStyles.focused, !!error && boxStyles.invalid]}>
        {prefix ? <Text color="secondary">{prefix}</Text> : null}
        <BareTextInput
          aria-label={label}
          maxFontSizeMultiplier={isLarge ? 1.3 : 2}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            props.onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            props.onBlur?.(event);
          }}
          style={[isLarge && styles.large, props.multiline && styles.multiline]}
        />
        {suffix ? <Text color="secondary">{suffix}</Text> : null}
      </View>
    </Field>
  );
}

interface SearchFieldProps {
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  maxLength?: number;
}

export function SearchField({ label, ...inputProps }: SearchFieldProps) {
  return (
    <View style={[useInputBoxStyles().box, useStyles().search]}>
      <Icon name="search-outline" color="secondary" />
      <BareTextInput
        {...inputProps}
        aria-label={label}
        placeholder={label}
        inputMode="search"
        autoCorrect={false}
      />
      {inputProps.value !== '' && (
        <IconButton
          variant="plain"
          icon="close-circle"
          color="secondary"
          label="Clear search"
          onPress={() => inputProps.onChangeText('')}
        />
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
    paddingHorizontal: 0,
    color: colors.text,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The surrounding box shows the focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  large: { fontFamily: typography.heading.fontFamily, fontSize: typography.heading.fontSize },
  multiline: {
    minHeight: 104,
    paddingVertical: spacing.md,
    lineHeight: typography.body.lineHeight,
    textAlignVertical: 'top',
  },
  search: { minHeight: sizes.compactControl, borderRadius: radii.full, paddingRight: spacing.xs },
}));
