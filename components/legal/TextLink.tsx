import { StyleSheet } from 'react-native';

import { ScalePressable, sizes, Text } from '@/design-system';

export function TextLink({ label, onPress }: { label: string; onPress: () => void }) {
  return (
    <ScalePressable role="link" onPress={() => onPress()} style={styles.link}>
      <Text variant="captionStrong" style={styles.label}>
        {label}
      </Text>
    </ScalePressable>
  );
}

const styles = StyleSheet.create({
  link: { minHeight: sizes.touchTarget, justifyContent: 'center', alignSelf: 'flex-start' },
  label: { textDecorationLine: 'underline' },
});
