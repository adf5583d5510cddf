import { skipToken } from '@reduxjs/toolkit/query';
import { router } from 'expo-router';

import { QueryContent } from '@/components/common/QueryContent';
import { EmptyState, Header, Screen } from '@/design-system';
import { getErrorResponse } from '@/services/api/errors';
import type { IdentityResult } from '@/services/api/generated';
import { useGetIdentityResultQuery } from '@/services/api/identity';

import { ImportConfirmation } from './ImportConfirmation';
import { hasLicence } from './importedDetails';

const addVehicleAction = { label: 'Add a vehicle', onPress: () => router.replace('/vehicles/new') };

function isEmpty(result: IdentityResult): boolean {
  return result.vehicles.length === 0 && !hasLicence(result);
}

/** `code` is absent when the sign-in was cancelled or failed. */
export function IdentityReturnScreen({ code }: { code?: string }) {
  const query = useGetIdentityResultQuery(code ? { code } : skipToken);
  const result = query.currentData;
  if (code && result && !isEmpty(result)) return <ImportConfirmation code={code} result={result} />;

  // A call that got no answer can be tried again; a refusal cannot.
  const hasFailed = !code || getErrorResponse(query.error) !== undefined;
  return (
    <Screen header={<Header title="Import" />}>
      {hasFailed ? (
        <EmptyState
          icon="id-card-outline"
          title="Import failed, enter details manually"
          message="Nothing was changed. A plate is all you need to add a vehicle."
          action={addVehicleAction}
        />
      ) : (
        <QueryContent query={query} subject="your details">
          {() => (
            <EmptyState
              icon="id-card-outline"
              title="Nothing to import"
              message="We found no vehicle or driving licence in your name. You can add a vehicle yourself."
              action={addVehicleAction}
            />
          )}
        </QueryContent>
      )}
    </Screen>
  );
}
