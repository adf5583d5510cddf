import { Field, type FieldProps } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';

import { PhotoGrid } from './PhotoGrid';
import { PhotoSourceSheet } from './PhotoSourceSheet';

interface PhotoFieldProps extends FieldProps {
  /** Local URIs or upload URLs. The form passes them to `useUploadPhotos` when it saves. */
  value: string[];
  onChange: (uris: string[]) => void;
  maxCount: number;
}

export function PhotoField({ value, onChange, maxCount, ...fieldProps }: PhotoFieldProps) {
  const sourceSheet = useDisclosure();
  return (
    <Field {...fieldProps} counter={maxCount > 1 ? `${value.length} / ${maxCount}` : undefined}>
      <PhotoGrid
        uris={value}
        onRemove={(removedUri) => onChange(value.filter((uri) => uri !== removedUri))}
        onAdd={value.length < maxCount ? sourceSheet.open : undefined}
      />
      <PhotoSourceSheet
        {...sourceSheet.sheetProps}
        maxCount={maxCount - value.length}
        onPick={(uris) => onChange([...value, ...uris])}
      />
    </Field>
  );
}
