import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { createContext, type ReactNode, use, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Banner } from './Banner';
import { Column } from './Layout';
import { createStyles, useGutter } from '../theme/theme';
import { spacing, type SpacingName } from '../tokens/metrics';

export const IsOfflineContext = createContext(false);

/** Returns the padding of scrolling content: the gutter, and room for the home bar. */
export function useContentPadding() {
  return {
    paddingHorizontal: useGutter(),
    paddingTop: spacing.xs,
    paddingBottom: useBottomInset() + spacing.xl,
  };
}

function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return use(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** Returns RefreshControl's props. The spinner shows for a pull only, not for a background refetch. */
export function usePullToRefresh(refresh: (() => unknown) | undefined) {
  const [refreshing, setRefreshing] = useState(false);
  function onRefresh() {
    setRefreshing(true);
    void Promise.resolve(refresh?.()).finally(() => setRefreshing(false));
  }
  return { refreshing, onRefresh };
}

interface ScreenFrameProps {
  /** Stays above the content: a header, with any tabs or chips. */
  header?: ReactNode;
  children: ReactNode;
  hidesOfflineBanner?: boolean;
}

/** Safe areas, the header and the offline banner, around content that scrolls by itself. */
export function ScreenFrame({ header, children, hidesOfflineBanner }: ScreenFrameProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const gutter = useGutter();
  const isOffline = use(IsOfflineContext);
  return (
    <View style={[styles.frame, { paddingTop: top + spacing.md }]}>
      <Column gap="md" style={{ paddingHorizontal: gutter, paddingBottom: spacing.sm }}>
        {header}
        {isOffline && !hidesOfflineBanner && (
          <Banner tone="warning" icon="cloud-offline-outline" message="You're offline." />
        )}
      </Column>
      {children}
    </View>
  );
}

interface ScreenFooterProps {
  children: ReactNode;
  onHeightChange?: (height: number) => void;
}

/** A bar at the bottom of a `ScreenFrame` that rides above the keyboard. */
export function ScreenFooter({ children, onHeightChange }: ScreenFooterProps) {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const padding = { paddingHorizontal: useGutter(), paddingBottom: bottomInset + spacing.md };
  return (
    <KeyboardStickyView offset={{ opened: bottomInset }}>
      <View
        onLayout={(event) => onHeightChange?.(event.nativeEvent.layout.height - bottomInset)}
        style={[styles.footer, padding]}
      >
        {children}
      </View>
    </KeyboardStickyView>
  );
}

interface ScreenProps extends ScreenFrameProps {
  footer?: ReactNode;
  gap?: SpacingName;
  onRefresh?: () => unknown;
}

/** A scrolling page that keeps the focused field above the keyboard and the footer. */
export function Screen({ children, footer, gap = 'md', onRefresh, ...frameProps }: ScreenProps) {
  const padding = useContentPadding();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xxl}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl {...pullToRefresh} />}
        contentContainerStyle={[padding, { flexGrow: 1, gap: spacing[gap] }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? <ScreenFooter onHeightChange={setFooterHeight}>{footer}</ScreenFooter> : null}
    </ScreenFrame>
  );
}

const useStyles = createStyles((colors) => ({
  frame: { flex: 1, backgroundColor: colors.canvas },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.canvas,
  },
}));
