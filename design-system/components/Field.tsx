import { type ReactNode, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createStyles } from '../theme/theme';
import { radii, sizes, spacing } from '../tokens/metrics';

export interface FieldProps {
  label: string;
  error?: string;
  /** Shown under the control while there is no error. */
  hint?: string;
}

export function FieldError({ message }: { message: string | undefined }) {
  // Only Android has live regions.
  useEffect(() => {
    if (message && Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(message);
  }, [message]);

  if (!message) return null;
  return (
    <Row gap="xs" align="flex-start" role="alert" aria-live="polite">
      <Column style={{ paddingTop: 2 }}>
        <Icon name="alert-circle" size={16} color="error" />
      </Column>
      <Text fill variant="caption" color="error">
        {message}
      </Text>
    </Row>
  );
}

/** Sets a label above a control, and its error or hint below. */
export function Field(props: FieldProps & { counter?: string; children: ReactNode }) {
  return (
    <Column style={{ gap: 6 }}>
      <Row wrap justify="space-between" style={{ rowGap: 0 }}>
        <Text variant="captionStrong" style={{ flexShrink: 1 }}>
          {props.label}
        </Text>
        {props.counter ? (
          <Text variant="caption" color="secondary">
            {props.counter}
          </Text>
        ) : null}
      </Row>
      {props.children}
      <FieldError message={props.error} />
      {!props.error && props.hint ? (
        <Text variant="caption" color="secondary">
          {props.hint}
        </Text>
      ) : null}
    </Column>
  );
}

/** The box that every input shares. */
export const useInputBoxStyles = createStyles((colors) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: sizes.control,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.placeholder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text, boxShadow: `inset 0 0 0 1px ${colors.text}` },
  invalid: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
}));
