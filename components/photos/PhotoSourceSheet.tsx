import { toast } from 'sonner-native';

import { ListRow, RowGroup, Sheet, type SheetProps } from '@/design-system';
import { useExternalApps } from '@/hooks/useExternalApps';
import { type PhotoSource, pickPhotos } from '@/services/photos';

interface PhotoSourceSheetProps extends SheetProps {
  maxCount: number;
  /** Receives the local URIs of at least one resized photo. */
  onPick: (uris: string[]) => void;
}

export function PhotoSourceSheet({ isOpen, onClose, maxCount, onPick }: PhotoSourceSheetProps) {
  const { showPermissionError } = useExternalApps();

  function handleResult(result: string[] | 'denied') {
    if (result === 'denied') {
      showPermissionError('Allow camera access to take a photo.');
    } else if (result.length > 0) {
      onPick(result);
    }
  }

  function pickFrom(source: PhotoSource) {
    onClose();
    pickPhotos(source, maxCount).then(handleResult, () =>
      toast.error("Couldn't read that photo. Try another."),
    );
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Add a photo">
      <RowGroup>
        <ListRow icon="camera-outline" title="Take a photo" onPress={() => pickFrom('camera')} />
        <ListRow
          icon="images-outline"
          title="Choose from library"
          onPress={() => pickFrom('library')}
        />
      </RowGroup>
    </Sheet>
  );
}
