import { View } from 'react-native';

import { Field, type FieldProps, useInputBoxStyles } from './Field';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { ScalePressable } from '../motion/ScalePressable';
import { sizes, spacing } from '../tokens/metrics';

interface SelectFieldProps extends FieldProps {
  /** The chosen value as the user reads it. */
  valueLabel: string | null | undefined;
  placeholder: string;
  icon: IconName;
  onPress: () => void;
  /** Adds a button that clears a chosen value. */
  onClear?: () => void;
}

/** A field that opens a picker. */
export function SelectField(props: SelectFieldProps) {
  const { label, valueLabel, placeholder, onClear } = props;
  const boxStyles = useInputBoxStyles();
  const isClearable = !!valueLabel && onClear !== undefined;
  return (
    <Field label={label} error={props.error} hint={props.hint}>
      <View
        style={[
          boxStyles.box,
          !!props.error && boxStyles.invalid,
          isClearable && { paddingRight: spacing.xs },
        ]}
      >
        <ScalePressable
          aria-label={`${label}: ${valueLabel ?? placeholder}`}
          onPress={() => props.onPress()}
          style={{
            flex: 1,
            flexDirection: 'row',
            alignItems: 'center',
            gap: spacing.md,
            minHeight: sizes.compactControl,
          }}
        >
          <Icon name={props.icon} color="secondary" />
          <Text fill color={valueLabel ? 'text' : 'placeholder'}>
            {valueLabel ?? placeholder}
          </Text>
          {!isClearable && <Icon name="chevron-down" size={18} color="secondary" />}
        </ScalePressable>
        {isClearable && (
          <IconButton
            variant="plain"
            icon="close-circle"
            color="secondary"
            label={`Clear ${label.toLowerCase()}`}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
