import { Button, Card, ConfirmSheet, Text } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';

interface AnswerButtonProps {
  label: string;
  /** The confirmation sheet's title. */
  title: string;
  message: string;
  /** The change order's description, since several can be pending. */
  description: string;
  isDestructive?: boolean;
  sendAnswer: () => Promise<unknown>;
}

/** Settles a change order after a confirmation, since no answer can be undone. */
export function AnswerButton({ label, description, sendAnswer, ...sheetProps }: AnswerButtonProps) {
  const sheet = useDisclosure();
  const answer = useAction(() => sendAnswer().then(sheet.close));
  return (
    <>
      <Button
        isCompact
        variant={sheetProps.isDestructive ? 'outline' : 'primary'}
        label={label}
        onPress={sheet.open}
      />
      <ConfirmSheet
        {...sheet.sheetProps}
        {...sheetProps}
        confirmLabel={label}
        isLoading={answer.isRunning}
        onConfirm={answer.run}
      >
        <Card>
          <Text variant="label">{description}</Text>
        </Card>
      </ConfirmSheet>
    </>
  );
}
