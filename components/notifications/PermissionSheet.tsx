import { ConfirmSheet, type IconName, ListRow, RowGroup } from '@/design-system';
import { useAppDispatch, useAppSelector } from '@/hooks/useStore';
import { promptAnswered, type PromptReason } from '@/store/notificationPrompt';

import { useNotificationPermission } from './useNotificationPermission';

interface PromptText {
  title: string;
  message: string;
  benefits: { icon: IconName; title: string }[];
}

const PROMPT_TEXTS: Record<PromptReason, PromptText> = {
  request: {
    title: 'Know when quotes arrive',
    message: "Workshops can see your problem now. We'll tell you when:",
    benefits: [
      { icon: 'pricetag-outline', title: 'A workshop sends a quote' },
      { icon: 'chatbubble-outline', title: 'You get a message' },
      { icon: 'key-outline', title: 'Your vehicle is ready' },
    ],
  },
  expiry: {
    title: 'Never miss a renewal',
    message: "We'll remind you a month, a week and a day before:",
    benefits: [
      { icon: 'document-text-outline', title: 'Your road tax expires' },
      { icon: 'shield-checkmark-outline', title: 'Your insurance expires' },
    ],
  },
  workshop: {
    title: 'Be the first to quote',
    message: "We'll tell you when:",
    benefits: [
      { icon: 'megaphone-outline', title: 'There are new requests in your areas' },
      { icon: 'checkmark-circle-outline', title: 'A motorist accepts your quote' },
      { icon: 'chatbubble-outline', title: 'You get a message' },
    ],
  },
};

/** Gives the reason before the system's own dialog, which can be shown only once. */
export function PermissionSheet() {
  const dispatch = useAppDispatch();
  const { status, requestPermission } = useNotificationPermission();
  const { pendingReason, answeredReasons } = useAppSelector((state) => state.notificationPrompt);
  // The answered reason keeps its text in the sheet while it closes.
  const reason = pendingReason ?? answeredReasons.at(-1);
  if (!reason) return null;
  const { title, message, benefits } = PROMPT_TEXTS[reason];
  const close = () => void dispatch(promptAnswered());

  return (
    <ConfirmSheet
      isOpen={pendingReason !== null && status === 'undetermined'}
      onClose={close}
      title={title}
      message={message}
      confirmLabel="Turn on notifications"
      onConfirm={() => {
        close();
        requestPermission();
      }}
    >
      <RowGroup>
        {benefits.map((benefit) => (
          <ListRow key={benefit.title} {...benefit} />
        ))}
      </RowGroup>
    </ConfirmSheet>
  );
}
