// Inside a sheet on Android, React Native's own ScrollView loses the gesture to the sheet.
import { ScrollView } from 'react-native-gesture-handler';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { playSelectionHaptic } from '../motion/haptics';
import { ScalePressable } from '../motion/ScalePressable';
import { createStyles, useGutter } from '../theme/theme';
import { radii, sizes, spacing } from '../tokens/metrics';

export interface ChoiceProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; count?: number }[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}

interface ChipProps {
  label: string;
  onPress: () => void;
  role?: 'radio' | 'checkbox' | 'button';
  isSelected?: boolean;
  icon?: IconName;
}

const SELECTIONS = {
  single: { color: 'inverse', style: 'solid' },
  multiple: { color: 'brand', style: 'tinted' },
} as const;

export function Chip({ label, onPress, role = 'button', isSelected = false, icon }: ChipProps) {
  const styles = useStyles();
  // Many checkboxes can be selected at once, so they take a lighter fill than the one chosen radio.
  const selection = SELECTIONS[role === 'checkbox' ? 'multiple' : 'single'];
  const color = isSelected ? selection.color : 'text';
  return (
    <ScalePressable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={[
        styles.chip,
        role === 'button' && styles.raised,
        isSelected && styles[selection.style],
      ]}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="label" color={color} style={styles.label}>
        {label}
      </Text>
    </ScalePressable>
  );
}

/** A single choice. It scrolls sideways to the screen's edges, or wraps with `wrap`. */
export function ChipGroup<Value extends string | number>(
  props: ChoiceProps<Value> & { wrap?: boolean },
) {
  const gutter = useGutter();
  const chips = (
    <Row role="radiogroup" aria-label={props.label} wrap={props.wrap}>
      {props.options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === props.value}
          onPress={() => props.onChange(option.value)}
        />
      ))}
    </Row>
  );
  if (props.wrap) return chips;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={{ marginHorizontal: -gutter, flexGrow: 0, flexShrink: 0 }}
      contentContainerStyle={{ paddingHorizontal: gutter }}
    >
      {chips}
    </ScrollView>
  );
}

const useStyles = createStyles((colors) => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  raised: { backgroundColor: colors.raised },
  solid: { backgroundColor: colors.text, borderColor: colors.text },
  tinted: { backgroundColor: colors.brandFill, borderColor: colors.brandFill },
  label: { fontSize: 14, flexShrink: 1 },
}));
