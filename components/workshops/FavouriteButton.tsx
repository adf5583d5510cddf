import { IconButton, playSelectionHaptic } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import type { Workshop } from '@/services/api/generated';
import { useAddFavouriteMutation, useRemoveFavouriteMutation } from '@/services/api/workshops';

export function FavouriteButton({ workshop: { id, isFavourite } }: { workshop: Workshop }) {
  const [addFavourite] = useAddFavouriteMutation();
  const [removeFavourite] = useRemoveFavouriteMutation();
  const toggleFavourite = useAction(() => {
    playSelectionHaptic();
    return (isFavourite ? removeFavourite : addFavourite)({ workshopId: id }).unwrap();
  });
  return (
    <IconButton
      icon={isFavourite ? 'heart' : 'heart-outline'}
      color={isFavourite ? 'brand' : 'text'}
      label={isFavourite ? 'Remove from favourites' : 'Add to favourites'}
      onPress={toggleFavourite.run}
    />
  );
}
