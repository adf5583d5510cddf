import {
  Icon,
  ListRow,
  playSelectionHaptic,
  RowGroup,
  Sheet,
  type SheetProps,
} from '@/design-system';
import { useAppDispatch } from '@/hooks/useStore';
import { insurerChosen } from '@/store/preferences';

import { useHotlines } from './useHotlines';

export function InsurerSheet({ isOpen, onClose }: SheetProps) {
  const dispatch = useAppDispatch();
  const { getHotlines, insurer } = useHotlines();

  function chooseInsurer(hotlineId: string | null) {
    playSelectionHaptic();
    dispatch(insurerChosen(hotlineId));
    onClose();
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title="Who insures your vehicle?">
      <RowGroup>
        {getHotlines('insurance').map(({ id, label }) => (
          <ListRow
            key={id}
            title={label}
            accessibilityLabel={id === insurer?.id ? `${label}, selected` : label}
            trailing={id === insurer?.id && <Icon name="checkmark" color="brand" />}
            onPress={() => chooseInsurer(id)}
          />
        ))}
        <ListRow
          title="None of these"
          subtitle="Your policy documents have the hotline."
          trailing={false}
          onPress={() => chooseInsurer(null)}
        />
      </RowGroup>
    </Sheet>
  );
}
