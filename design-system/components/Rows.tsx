import { Children, Fragment, type ReactNode, use } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { Icon, IconDisc, type IconName } from './Icon';
import { Column, Divider, Row } from './Layout';
import { Text } from './Text';
import { playSelectionHaptic } from '../motion/haptics';
import { ScalePressable } from '../motion/ScalePressable';
import { PlatformInputsContext } from '../theme/platformInputs';
import { useColors, useIsTextLarge } from '../theme/theme';
import { spacing } from '../tokens/metrics';

/** A card whose children are separated by hairlines. */
export function RowGroup({ children }: { children: ReactNode }) {
  return (
    <Card gap="none" style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

interface ListRowProps {
  title: string;
  subtitle?: string | null;
  icon?: IconName;
  /** Replaces the icon disc. */
  leading?: ReactNode;
  /** Replaces the chevron. In a row with `onPress` it must not be a control. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow(props: ListRowProps) {
  const { title, subtitle, icon, isDestructive, onPress } = props;
  const leading =
    props.leading ?? (icon && <IconDisc name={icon} tone={isDestructive ? 'error' : 'neutral'} />);
  // Large text needs the width that the decoration takes.
  const showsLeading = !useIsTextLarge();
  const content = (
    <Row gap="md" style={styles.row}>
      {showsLeading && leading}
      <Column fill>
        <Text variant="label" color={isDestructive ? 'error' : 'text'}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" color="secondary">
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {props.trailing ?? (onPress && <Icon name="chevron-forward" size={18} color="secondary" />)}
    </Row>
  );
  if (!onPress) return content;
  return (
    <ScalePressable aria-label={props.accessibilityLabel} onPress={() => onPress()}>
      {content}
    </ScalePressable>
  );
}

interface SwitchRowProps extends Pick<ListRowProps, 'title' | 'subtitle' | 'icon'> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, since the system's switch is smaller than a touch target. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const colors = useColors();
  const { Switch } = use(PlatformInputsContext);
  const indicator = (
    <Column aria-hidden style={styles.indicator}>
      <Switch
        value={value}
        trackColor={{ false: colors.placeholder, true: colors.primaryStart }}
        thumbColor={colors.onAccent}
      />
    </Column>
  );
  return (
    <ScalePressable
      role="switch"
      aria-label={rowProps.title}
      accessibilityHint={rowProps.subtitle ?? undefined}
      aria-checked={value}
      onPress={() => {
        playSelectionHaptic();
        onChange(!value);
      }}
    >
      <ListRow {...rowProps} trailing={indicator} />
    </ScalePressable>
  );
}

interface ValueRowProps {
  label: string;
  value: string;
  isTotal?: boolean;
}

/** A label with a right-aligned value, such as a line of a bill. */
export function ValueRow({ label, value, isTotal }: ValueRowProps) {
  return (
    <Row gap="md">
      <Text fill variant={isTotal ? 'label' : 'caption'} color={isTotal ? 'text' : 'secondary'}>
        {label}
      </Text>
      <Text variant={isTotal ? 'subheading' : 'captionStrong'} align="right" style={styles.value}>
        {value}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
  row: { minHeight: 56, paddingVertical: spacing.md },
  indicator: { pointerEvents: 'none' },
  value: { maxWidth: '65%' },
});
