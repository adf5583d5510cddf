import { StyleSheet, View } from 'react-native';

import { Button } from './Button';
import { Card } from './Card';
import { IconDisc, type IconName } from './Icon';
import { Text } from './Text';
import { spacing } from '../tokens/metrics';

interface EmptyStateProps {
  icon: IconName;
  title: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

function StateCard({ isError, ...props }: EmptyStateProps & { isError: boolean }) {
  return (
    <Card gap="xs" style={styles.card}>
      <IconDisc name={props.icon} size={56} tone={isError ? 'error' : 'neutral'} />
      <Text variant="cardTitle" align="center" role="heading" style={styles.title}>
        {props.title}
      </Text>
      <Text variant="caption" color="secondary" align="center">
        {props.message}
      </Text>
      {props.action && (
        <View style={styles.action}>
          <Button isCompact variant={isError ? 'outline' : 'primary'} {...props.action} />
        </View>
      )}
    </Card>
  );
}

export function EmptyState(props: EmptyStateProps) {
  return <StateCard {...props} isError={false} />;
}

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  return (
    <StateCard
      isError
      icon="alert-circle-outline"
      title={title}
      message={message}
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: spacing.xxl, paddingHorizontal: spacing.xl },
  title: { marginTop: spacing.sm },
  action: { marginTop: spacing.md, minWidth: 200 },
});
