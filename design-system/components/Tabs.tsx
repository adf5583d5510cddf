import { type StyleProp, View, type ViewStyle } from 'react-native';

import { formatCappedCount } from '@/utils/text';

import type { ChoiceProps } from './Chips';
import { CountBadge } from './CountBadge';
import { Text } from './Text';
import { playSelectionHaptic } from '../motion/haptics';
import { ScalePressable } from '../motion/ScalePressable';
import { createStyles } from '../theme/theme';
import type { ColorName } from '../tokens/colors';
import { radii, sizes, spacing } from '../tokens/metrics';

interface TabListProps<Value> extends ChoiceProps<Value> {
  listStyle: StyleProp<ViewStyle>;
  tabStyle: StyleProp<ViewStyle>;
  selectedStyle: StyleProp<ViewStyle>;
  selectedColor: ColorName;
}

function TabList<Value extends string>(props: TabListProps<Value>) {
  const styles = useStyles();
  return (
    <View role="tablist" aria-label={props.label} style={props.listStyle}>
      {props.options.map((option) => {
        const isSelected = option.value === props.value;
        return (
          <ScalePressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              option.count ? `${option.label}, ${formatCappedCount(option.count)}` : option.label
            }
            onPress={() => {
              playSelectionHaptic();
              props.onChange(option.value);
            }}
            style={[styles.tab, props.tabStyle, isSelected && props.selectedStyle]}
          >
            <Text
              variant="label"
              color={isSelected ? props.selectedColor : 'secondary'}
              maxFontSizeMultiplier={1.4}
            >
              {option.label}
            </Text>
            <CountBadge count={option.count ?? 0} />
          </ScalePressable>
        );
      })}
    </View>
  );
}

/** Underlined tabs with optional counts. */
export function TopTabs<Value extends string>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <TabList
      {...props}
      listStyle={styles.underlinedList}
      tabStyle={styles.underlinedTab}
      selectedStyle={styles.selectedUnderlinedTab}
      selectedColor="text"
    />
  );
}

export function SegmentedControl<Value extends string>(props: ChoiceProps<Value>) {
  const styles = useStyles();
  return (
    <TabList
      {...props}
      listStyle={styles.segmentList}
      tabStyle={styles.segment}
      selectedStyle={styles.selectedSegment}
      selectedColor="inverse"
    />
  );
}

const useStyles = createStyles((colors) => ({
  tab: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
  },
  underlinedList: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.hairline },
  underlinedTab: { marginBottom: -1, borderBottomWidth: 2, borderColor: 'transparent' },
  selectedUnderlinedTab: { borderColor: colors.text },
  segmentList: {
    flexDirection: 'row',
    padding: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.raised,
  },
  segment: { borderRadius: radii.full },
  selectedSegment: { backgroundColor: colors.text },
}));
