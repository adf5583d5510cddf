import { router } from 'expo-router';

import { createStyles, Icon, radii, ScalePressable, sizes, spacing, Text } from '@/design-system';

export function SosButton() {
  return (
    <ScalePressable
      onPress={() => router.push('/sos')}
      aria-label="S.O.S."
      style={useStyles().button}
    >
      <Icon name="call" size={16} color="onAccent" />
      <Text variant="button" color="onAccent" maxFontSizeMultiplier={1.3}>
        S.O.S.
      </Text>
    </ScalePressable>
  );
}

const useStyles = createStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.full,
    backgroundColor: colors.emergency,
  },
}));
