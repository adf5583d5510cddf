import { Share } from 'react-native';

import { Button, Card, Sheet, type SheetProps, spacing, Text } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import type { Invitation } from '@/services/api/generated';
import { formatDate, formatTime, toDate } from '@/utils/date';

export function InvitationSheet({
  invitation,
  ...sheetProps
}: SheetProps & { invitation: Invitation }) {
  const { code, expiresAt } = invitation;
  const expiry = `${formatDate(toDate(expiresAt), 'EEE d MMM')}, ${formatTime(expiresAt)}`;
  const shareCode = useAction(() =>
    Share.share({
      message: `Sign up on Pitkaki as a workshop, tap "Join with a code" and enter ${code} by ${expiry}.`,
    }),
  );

  return (
    <Sheet {...sheetProps} title="Invite a colleague">
      <Card gap="xs" style={{ paddingVertical: spacing.xl }}>
        <Text variant="heading" align="center" selectable>
          {code}
        </Text>
        <Text variant="caption" color="secondary" align="center">
          Works once, until {expiry}
        </Text>
      </Card>
      <Text color="secondary">
        Your colleague signs up as a workshop, taps "Join with a code" and enters this. Share it
        now, as it won't be shown again.
      </Text>
      <Button icon="share-outline" label="Share code" onPress={shareCode.run} />
    </Sheet>
  );
}
