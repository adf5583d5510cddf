import { useLeaveGuard } from '@/components/forms/useLeaveGuard';
import { PhotoGrid } from '@/components/photos/PhotoGrid';
import { PhotoSourceSheet } from '@/components/photos/PhotoSourceSheet';
import {
  BareTextInput,
  createStyles,
  FieldError,
  IconButton,
  Row,
  sizes,
  spacing,
  typography,
} from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';

import { useComposer } from './useComposer';

const MAX_PHOTO_COUNT = 4;
const LINE_HEIGHT = typography.label.lineHeight;
const VERTICAL_PADDING = (sizes.touchTarget - LINE_HEIGHT) / 2;
const MAX_INPUT_HEIGHT = 5 * LINE_HEIGHT + 2 * VERTICAL_PADDING;

export function Composer({ threadId, onQueued }: { threadId: string; onQueued: () => void }) {
  const styles = useStyles();
  const composer = useComposer(threadId, onQueued);
  const photoSheet = useDisclosure();

  const { photoUris, setPhotoUris } = composer;
  const leaveGuard = useLeaveGuard(photoUris.length > 0, "The photos you chose haven't been sent.");

  return (
    <>
      {photoUris.length > 0 && (
        <PhotoGrid
          uris={photoUris}
          onRemove={(removedUri) => setPhotoUris(photoUris.filter((uri) => uri !== removedUri))}
        />
      )}
      <FieldError message={composer.error} />
      <Row align="flex-end">
        {photoUris.length < MAX_PHOTO_COUNT && (
          <IconButton icon="image-outline" label="Add a photo" onPress={photoSheet.open} />
        )}
        <Row fill style={[styles.box, composer.error !== undefined && styles.invalid]}>
          <BareTextInput
            multiline
            aria-label="Message"
            placeholder="Message"
            autoCapitalize="sentences"
            value={composer.text}
            onChangeText={composer.setText}

            style={styles.input}
          />
        </Row>
        <IconButton
          variant={composer.canSend ? 'solid' : 'raised'}
          color={composer.canSend ? 'inverse' : 'secondary'}
          icon="arrow-up"
          label="Send"
          onPress={composer.send}
        />
      </Row>
      <PhotoSourceSheet
        {...photoSheet.sheetProps}
        maxCount={MAX_PHOTO_COUNT - photoUris.length}
        onPick={(uris) => setPhotoUris([...photoUris, ...uris])}
      />
      {leaveGuard.sheet}
    </>
  );
}

const useStyles = createStyles((colors) => ({
  box: {
    paddingHorizontal: spacing.lg,
    borderRadius: sizes.touchTarget / 2 + 1,
    borderWidth: 1,
    borderColor: colors.placeholder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  // With no fixed height, a multiline input grows with its text.
  input: {
    maxHeight: MAX_INPUT_HEIGHT,
    paddingVertical: VERTICAL_PADDING,
    lineHeight: LINE_HEIGHT,
    textAlignVertical: 'top',
  },
}));
