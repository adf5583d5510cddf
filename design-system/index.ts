export { EqualRow, SplitRow } from './components/AdaptiveRows';
export { Avatar } from './components/Avatar';
export { Banner } from './components/Banner';
export { Button } from './components/Button';
export { Card } from './components/Card';
export { Chip, ChipGroup } from './components/Chips';
export { CODE_LENGTH, CodeField } from './components/CodeField';
export { ConfirmSheet } from './components/ConfirmSheet';
export { CountBadge } from './components/CountBadge';
export { type DateFieldProps, DateField } from './components/DateField';
export { type FieldProps, FieldError, Field } from './components/Field';
export { goBack, Header, TabHeader } from './components/Header';
export { type IconName, Icon, IconDisc } from './components/Icon';
export { IconButton } from './components/IconButton';
export { PlateChip, StatusDot, StatusPill, Fact } from './components/Labels';
export { Column, Row, Divider } from './components/Layout';
export { Logo } from './components/Logo';
export { RowGroup, ListRow, SwitchRow, ValueRow } from './components/Rows';
export {
  IsOfflineContext,
  useContentPadding,
  usePullToRefresh,
  ScreenFrame,
  ScreenFooter,
  Screen,
} from './components/Screen';
export { SectionLabel, Section } from './components/Section';
export { SelectField } from './components/SelectField';
export { type SheetProps, Sheet } from './components/Sheet';
export { SheetProvider } from './components/SheetProvider';
export { Skeleton, SkeletonBlock, CardsSkeleton } from './components/Skeleton';
export { Stars, StarInput, RatingLabel } from './components/Stars';
export { EmptyState, ErrorState } from './components/States';
export { TopTabs, SegmentedControl } from './components/Tabs';
export { Text } from './components/Text';
export { BareTextInput, type TextFieldProps, TextField, SearchField } from './components/TextField';
export { Tile, StatTile } from './components/Tiles';
export { type TimelineStep, Timeline, ProgressSteps } from './components/Timeline';
export { FadeInView, useInitialIds } from './motion/FadeInView';
export { ScalePressable } from './motion/ScalePressable';
export { playSelectionHaptic, playSuccessHaptic } from './motion/haptics';
export {
  type DatePickerProps,
  type TextInputComponent,
  type PlatformInputs,
  PlatformInputsContext,
} from './theme/platformInputs';
export {
  IsDarkThemeContext,
  useColors,
  createStyles,
  useGutter,
  useIsTextLarge,
} from './theme/theme';
export type { ColorName, Tone } from './tokens/colors';
export { spacing, radii, sizes } from './tokens/metrics';
export { fontFamilies, typography } from './tokens/typography';
