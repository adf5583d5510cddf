import { router } from 'expo-router';

import { PageIntro } from '@/components/common/PageIntro';
import { Banner, Button, Header, type IconName, ListRow, RowGroup, Screen } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useRole } from '@/hooks/useUser';
import type { Role } from '@/services/api/generated';

import { DeleteAccountSheet } from './DeleteAccountSheet';

const CONSEQUENCES: Record<Role, { icon: IconName; title: string; subtitle: string }[]> = {
  motorist: [
    {
      icon: 'trash-outline',
      title: 'Your details are erased',
      subtitle:
        'Your name, contacts, vehicles, service history, driver details, favourites, messages, photos and review comments.',
    },
    {
      icon: 'close-circle-outline',
      title: 'Unfinished work is cancelled',
      subtitle:
        "Open requests and jobs that aren't ready are cancelled, and the workshops are told. You can still collect a vehicle that is ready.",
    },
    {
      icon: 'receipt-outline',
      title: 'Workshops keep their records',
      subtitle: 'Past jobs, amounts and stars stay with them, without your name or plate.',
    },
  ],
  workshop: [
    {
      icon: 'trash-outline',
      title: 'Your details are erased',
      subtitle: 'Your name, contacts, and the messages and photos that you sent.',
    },
    {
      icon: 'people-outline',
      title: 'Colleagues carry on',
      subtitle:
        'They keep the workshop and its jobs. If you own it, the longest-serving colleague becomes the owner.',
    },
    {
      icon: 'close-circle-outline',
      title: 'With no colleagues, it closes',
      subtitle:
        "The workshop is unlisted, pending quotes are withdrawn and jobs that aren't ready are cancelled. Motorists are told.",
    },
    {
      icon: 'receipt-outline',
      title: 'Motorists keep their records',
      subtitle: "Past quotes, jobs and reviews stay, under the workshop's name.",
    },
  ],
};

export function DeleteAccountScreen() {
  const role = useRole();
  const confirmation = useDisclosure();
  return (
    <Screen
      header={<Header />}
      footer={
        <Button variant="destructive" label="Delete my account" onPress={confirmation.open} />
      }
    >
      <PageIntro title="Delete account">This can't be undone. Here is what happens.</PageIntro>
      <RowGroup>
        {CONSEQUENCES[role].map((consequence) => (
          <ListRow key={consequence.title} {...consequence} />
        ))}
      </RowGroup>
      {role === 'motorist' && (
        <Banner
          tone="brand"
          icon="share-outline"
          title="Keep your service history"
          message="Share each vehicle's history first."
          onPress={() => router.push('/vehicles')}
        />
      )}
      <DeleteAccountSheet {...confirmation.sheetProps} />
    </Screen>
  );
}
