import { View } from 'react-native';

import { createStyles, radii } from '@/design-system';

export function MapOriginDot() {
  return <View style={useStyles().dot} />;
}

const useStyles = createStyles((colors) => ({
  dot: {
    width: 20,
    height: 20,
    borderRadius: radii.full,
    borderWidth: 4,
    borderColor: colors.card,
    backgroundColor: colors.text,
  },
}));
