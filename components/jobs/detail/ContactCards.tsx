import { router } from 'expo-router';
import type { ReactNode } from 'react';

import {
  Card,
  Column,
  Icon,
  IconButton,
  RatingLabel,
  Row,
  ScalePressable,
  sizes,
  spacing,
  Text,
} from '@/design-system';
import { useExternalApps } from '@/hooks/useExternalApps';
import { useOpenThread } from '@/hooks/useOpenThread';
import type { Job, ThreadInput } from '@/services/api/generated';
import { formatPhone } from '@/utils/text';

interface ContactCardProps {
  name: string;
  phone: string | null;
  thread: ThreadInput;
  children: ReactNode;
}

function ContactCard({ name, phone, thread, children }: ContactCardProps) {
  const { callNumber } = useExternalApps();
  const openThread = useOpenThread();
  return (
    <Card style={{ paddingVertical: spacing.md }}>
      <Row>
        <Column fill>{children}</Column>
        {phone !== null && (
          <IconButton
            icon="call-outline"
            label={`Call ${name}`}
            onPress={() => callNumber(phone)}
          />
        )}
        <IconButton
          icon="chatbubble-outline"
          label={`Chat with ${name}`}
          onPress={() => openThread.run(thread)}
        />
      </Row>
    </Card>
  );
}

export function WorkshopContactCard({ job }: { job: Job }) {
  const { id, name, ratingAvg, ratingCount } = job.workshop;
  return (
    <ContactCard
      name={name}
      phone={job.workshopPhone}
      thread={{ workshopId: id, requestId: job.requestId }}
    >
      <ScalePressable
        aria-label={`${name}, view profile`}
        onPress={() => router.push(`/workshops/${id}`)}
        style={{ minHeight: sizes.touchTarget, justifyContent: 'center' }}
      >
        <Text variant="label">{name}</Text>
        <Row gap="xs">
          <RatingLabel average={ratingAvg} count={ratingCount} />
          <Icon name="chevron-forward" size={14} color="secondary" />
        </Row>
      </ScalePressable>
    </ContactCard>
  );
}

/** It renders nothing once the motorist has deleted the account. */
export function MotoristContactCard({ job }: { job: Job }) {
  const { motoristName: name, motoristPhone: phone } = job;
  if (name === null) return null;
  return (
    <ContactCard name={name} phone={phone} thread={{ requestId: job.requestId }}>
      <Text variant="label">{name}</Text>
      <Text variant="caption" color="secondary">
        {phone ? formatPhone(phone) : 'Motorist'}
      </Text>
    </ContactCard>
  );
}
