import type { TextFieldProps } from '@/design-system';
import { LIMITS } from '@/services/api/limits.generated';
import { buildTextSchema } from '@/utils/validation';

export const nameSchema = buildTextSchema(LIMITS.UserInput.displayName, 'Enter your name.');

export const NAME_FIELD_PROPS: TextFieldProps = {
  label: 'Your name',
  autoComplete: 'name',
  autoCapitalize: 'words',
  autoCorrect: false,
  enterKeyHint: 'done',
};
