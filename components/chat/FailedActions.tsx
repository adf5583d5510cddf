import { StyleSheet } from 'react-native';

import { Button, Column, Row, spacing, Text } from '@/design-system';
import { useAppDispatch } from '@/hooks/useStore';
import { messageRetried } from '@/store/messageQueue';

interface FailedActionsProps {
  clientId: string;
  failure: string;
  onDelete: (clientId: string) => void;
}

/** Says why a message was refused, with Retry and Delete. */
export function FailedActions({ clientId, failure, onDelete }: FailedActionsProps) {
  const dispatch = useAppDispatch();
  return (
    <Column gap="sm" align="flex-end" style={styles.container}>
      <Text variant="caption" color="error" align="right" role="alert">
        {failure}
      </Text>
      <Row wrap justify="flex-end">
        <Button isCompact variant="text" label="Delete" onPress={() => onDelete(clientId)} />
        <Button
          isCompact
          variant="outline"
          icon="refresh-outline"
          label="Retry"
          onPress={() => dispatch(messageRetried(clientId))}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { maxWidth: '82%', marginTop: -spacing.sm, paddingBottom: spacing.sm },
});
