import { useWindowDimensions } from 'react-native';

import { getCategoryIcon } from '@/components/common/categoryIcons';
import {
  Column,
  createStyles,
  Field,
  Icon,
  playSelectionHaptic,
  radii,
  Row,
  ScalePressable,
  spacing,
  Text,
} from '@/design-system';
import type { CatalogEntry } from '@/services/api/generated';

const LABEL = "What's it about?";
/** Below this width at normal text size, the longest word does not fit a third of the screen. */
const MIN_THREE_COLUMN_WIDTH = 360;
const LABEL_LINE_HEIGHT = 17;

interface CategoryFieldProps {
  categories: CatalogEntry[];
  value: string;
  onChange: (id: string) => void;
  error?: string;
}

export function CategoryField({ categories, value, onChange, error }: CategoryFieldProps) {
  const styles = useStyles();
  const { width, fontScale } = useWindowDimensions();
  const flexBasis = width / fontScale < MIN_THREE_COLUMN_WIDTH ? '45%' : '30%';
  return (
    <Field label={LABEL} error={error}>
      <Row wrap align="stretch" role="radiogroup" aria-label={LABEL}>
        {categories.map(({ id, name }) => {
          const isSelected = id === value;
          const color = isSelected ? 'inverse' : 'text';
          return (
            <ScalePressable
              key={id}
              role="radio"
              aria-checked={isSelected}
              onPress={() => {
                playSelectionHaptic();
                onChange(id);
              }}
              style={[styles.tile, { flexBasis }, isSelected && styles.selected]}
            >
              <Icon name={getCategoryIcon(id)} size={22} color={color} />
              <Column justify="center" style={styles.labelBox}>
                <Text
                  variant="captionStrong"
                  color={color}
                  align="center"
                  maxFontSizeMultiplier={1.5}
                  style={styles.label}
                >
                  {name}
                </Text>
              </Column>
            </ScalePressable>
          );
        })}
      </Row>
    </Field>
  );
}

const useStyles = createStyles((colors) => ({
  tile: {
    flexGrow: 1,
    gap: 2,
    paddingHorizontal: 6,
    paddingTop: spacing.md,
    paddingBottom: 6,
    alignItems: 'center',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.text, backgroundColor: colors.text },
  // Room for two lines keeps the icons of a row level.
  labelBox: { minHeight: 2 * LABEL_LINE_HEIGHT },
  label: { lineHeight: LABEL_LINE_HEIGHT },
}));
