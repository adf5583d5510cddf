import { Column, ErrorState, spacing, useColors } from '@/design-system';

/** Shown when the app cannot start or a screen throws. It needs no provider. */
export function RecoveryScreen({ onRetry }: { onRetry: () => void }) {
  return (
    <Column
      fill
      justify="center"
      style={{ padding: spacing.xl, backgroundColor: useColors().canvas }}
    >
      <ErrorState
        title="Something went wrong"
        message="Your data is safe. Try again, or restart the app."
        onRetry={onRetry}
      />
    </Column>
  );
}
