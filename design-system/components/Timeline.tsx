import { View } from 'react-native';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { createStyles } from '../theme/theme';
import { radii, spacing } from '../tokens/metrics';

export interface TimelineStep {
  label: string;
  detail?: string;
  state: 'done' | 'current' | 'upcoming';
}

const STATE_LABELS = { done: 'done', current: 'current step', upcoming: 'not yet' };

export function Timeline({ steps }: { steps: TimelineStep[] }) {
  const styles = useStyles();
  return (
    <Column role="list">
      {steps.map(({ label, detail, state }, index) => {
        const isLast = index === steps.length - 1;
        return (
          <Row
            key={label}
            accessible
            role="listitem"
            aria-label={[label, STATE_LABELS[state], detail].filter(Boolean).join(', ')}
            gap="md"
            align="stretch"
          >
            <Column align="center">
              <View style={[styles.marker, styles[state]]}>
                {state === 'done' && <Icon name="checkmark" size={12} color="inverse" />}
              </View>
              {!isLast && <View style={[styles.line, state === 'done' && styles.done]} />}
            </Column>
            <Row fill wrap gap="none" justify="space-between" style={!isLast && styles.spaced}>
              <Text variant="label" color={state === 'upcoming' ? 'secondary' : 'text'}>
                {label}
              </Text>
              <Text variant="caption" color="secondary">
                {detail}
              </Text>
            </Row>
          </Row>
        );
      })}
    </Column>
  );
}

interface ProgressStepsProps {
  stepCount: number;
  completedCount: number;
}

/** A row of bars that repeats, at a glance, a status that is also written out. */
export function ProgressSteps({ stepCount, completedCount }: ProgressStepsProps) {
  const styles = useStyles();
  return (
    <Row gap="xs" aria-hidden>
      {Array.from({ length: stepCount }, (_, index) => (
        <View key={index} style={[styles.bar, index < completedCount && styles.done]} />
      ))}
    </Row>
  );
}

const useStyles = createStyles((colors) => ({
  marker: {
    width: 20,
    height: 20,
    borderRadius: radii.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
  done: { backgroundColor: colors.text },
  current: { borderWidth: 6, borderColor: colors.brand },
  upcoming: { borderWidth: 2, borderColor: colors.strong },
  line: { flex: 1, width: 2, backgroundColor: colors.strong },
  spaced: { paddingBottom: spacing.lg },
  bar: { flex: 1, height: 4, borderRadius: radii.full, backgroundColor: colors.strong },
}));
