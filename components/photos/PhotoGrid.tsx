import { useState } from 'react';
import { View } from 'react-native';

import { createStyles, Icon, radii, Row, ScalePressable, sizes, Text } from '@/design-system';

import { Photo } from './Photo';
import { PhotoViewer } from './PhotoViewer';

const TILE_SIZE = 80;

interface PhotoGridProps {
  uris: string[];
  onRemove?: (uri: string) => void;
  onAdd?: () => void;
}

/** Thumbnails that open the full-screen viewer. */
export function PhotoGrid({ uris, onRemove, onAdd }: PhotoGridProps) {
  const styles = useStyles();
  const [viewedIndex, setViewedIndex] = useState<number | null>(null);
  if (uris.length === 0 && !onAdd) return null;

  return (
    <Row wrap>
      {uris.map((uri, index) => (
        <View key={uri}>
          <ScalePressable
            aria-label={`View photo ${index + 1}`}
            onPress={() => setViewedIndex(index)}
          >
            <Photo uri={uri} size="thumbnail" label={`Photo ${index + 1}`} style={styles.photo} />
          </ScalePressable>
          {onRemove && (
            <ScalePressable
              aria-label={`Remove photo ${index + 1}`}
              onPress={() => onRemove(uri)}
              style={styles.remove}
            >
              <View style={styles.removeDisc}>
                <Icon name="close" size={16} color="onAccent" />
              </View>
            </ScalePressable>
          )}
        </View>
      ))}
      {onAdd && (
        <ScalePressable aria-label="Add photo" onPress={onAdd} style={styles.add}>
          <Icon name="camera-outline" size={24} />
          <Text variant="tab" maxFontSizeMultiplier={1.2}>
            Add photo
          </Text>
        </ScalePressable>
      )}
      {viewedIndex !== null && (
        <PhotoViewer uris={uris} initialIndex={viewedIndex} onClose={() => setViewedIndex(null)} />
      )}
    </Row>
  );
}

const tile = { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radii.button };

const useStyles = createStyles((colors) => ({
  photo: { ...tile, backgroundColor: colors.strong },
  add: {
    ...tile,
    gap: 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.placeholder,
  },
  remove: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
  removeDisc: { padding: 4, borderRadius: radii.full, backgroundColor: colors.scrim },
}));
