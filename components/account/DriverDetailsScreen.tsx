import { router } from 'expo-router';
import { ActivityIndicator } from 'react-native';

import { QueryContent } from '@/components/common/QueryContent';
import { useIdentityImport } from '@/components/identity/useIdentityImport';
import {
  CardsSkeleton,
  ConfirmSheet,
  EmptyState,
  Header,
  ListRow,
  RowGroup,
  Screen,
  Text,
} from '@/design-system';
import { useAction } from '@/hooks/useAction';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useDeleteDriverProfileMutation, useGetDriverProfileQuery } from '@/services/api/account';
import { REFETCH_OPTIONS } from '@/services/api/base';

import { LicenceCard } from './LicenceCard';

const openEditor = () => router.push('/settings/driver-edit');

export function DriverDetailsScreen() {
  const query = useGetDriverProfileQuery(undefined, REFETCH_OPTIONS);
  const [deleteProfile] = useDeleteDriverProfileMutation();
  const identityImport = useIdentityImport();
  const confirmation = useDisclosure();
  const removal = useAction(async () => {
    await deleteProfile().unwrap();
    confirmation.close();
  });

  const importRow = identityImport.isAvailable && (
    <ListRow
      icon="download-outline"
      title="Import from national ID"
      subtitle="Your licence and vehicles. You check them first."
      trailing={identityImport.isImporting ? <ActivityIndicator aria-label="Importing" /> : null}
      onPress={identityImport.startImport}
    />
  );

  return (
    <Screen header={<Header title="Driver details" />} onRefresh={query.refetch}>
      <QueryContent query={query} subject="your details" skeleton={<CardsSkeleton count={2} />}>
        {(profile) =>
          (profile.licenceClass ?? profile.licenceValidity) ? (
            <>
              <LicenceCard profile={profile} />
              <RowGroup>
                <ListRow icon="create-outline" title="Edit details" onPress={openEditor} />
                {importRow}
                <ListRow
                  icon="trash-outline"
                  title="Remove details"
                  isDestructive
                  onPress={confirmation.open}
                />
              </RowGroup>
            </>
          ) : (
            <>
              <EmptyState
                icon="card-outline"
                title="No driver details"
                message="Keep your licence class and validity here for when you need them."
                action={{ label: 'Add details', onPress: openEditor }}
              />
              {importRow && <RowGroup>{importRow}</RowGroup>}
            </>
          )
        }
      </QueryContent>
      {query.data && (
        <Text variant="caption" color="secondary" align="center">
          Workshops never see these details.
        </Text>
      )}
      <ConfirmSheet
        {...confirmation.sheetProps}
        title="Remove driver details?"
        message="Your vehicles stay. You can add the details again at any time."
        confirmLabel="Remove"
        isDestructive
        isLoading={removal.isRunning}
        onConfirm={removal.run}
      />
    </Screen>
  );
}
