import { router } from 'expo-router';
import { useState } from 'react';
import { toast } from 'sonner-native';

import { PageIntro } from '@/components/common/PageIntro';
import { useNotificationPrompt } from '@/components/notifications/useNotificationPrompt';
import { Banner, Button, Header, Screen, Section, Text } from '@/design-system';
import { useAction } from '@/hooks/useAction';
import type { IdentityResult } from '@/services/api/generated';
import { useConfirmIdentityImportMutation } from '@/services/api/identity';
import { joinParts } from '@/utils/text';

import { ChoiceCard } from './ChoiceCard';
import { formatSelection, hasLicence } from './importedDetails';
import { ImportedVehicleCard } from './ImportedVehicleCard';

export function ImportConfirmation({ code, result }: { code: string; result: IdentityResult }) {
  const [plates, setPlates] = useState(result.vehicles.map(({ plate }) => plate));
  const [includeLicence, setIncludeLicence] = useState(hasLicence(result));
  const [confirmImport] = useConfirmIdentityImportMutation();
  const promptForNotifications = useNotificationPrompt();
  const selection = formatSelection(plates.length, includeLicence);
  const licenceTitle = result.licenceClass ? `Class ${result.licenceClass}` : 'Driving licence';

  const save = useAction(async () => {
    if (!selection) return toast.error('Choose at least one item to save.');
    await confirmImport({ identityConfirmationInput: { code, plates, includeLicence } }).unwrap();
    toast.success(`Saved ${selection}.`);
    router.dismissTo('/vehicles');
    const savedVehicles = result.vehicles.filter(({ plate }) => plates.includes(plate));
    if (savedVehicles.some(({ roadTaxExpiry }) => roadTaxExpiry)) promptForNotifications('expiry');
  });

  function choosePlate(plate: string, isChecked: boolean) {
    setPlates(isChecked ? [...plates, plate] : plates.filter((other) => other !== plate));
  }

  return (
    <Screen
      header={<Header title="Import" />}
      footer={
        <Button label={`Save ${selection}`.trim()} isLoading={save.isRunning} onPress={save.run} />
      }
    >
      <PageIntro title="Check your details">
        Choose what to save. You can edit it all afterwards.
      </PageIntro>
      {result.vehicles.length > 0 && (
        <Section title="Vehicles">
          {result.vehicles.map((vehicle) => (
            <ImportedVehicleCard
              key={vehicle.plate}
              vehicle={vehicle}
              isChecked={plates.includes(vehicle.plate)}
              onChange={(isChecked) => choosePlate(vehicle.plate, isChecked)}
            />
          ))}
        </Section>
      )}
      {hasLicence(result) && (
        <Section title="Driving licence">
          <ChoiceCard
            label={joinParts(licenceTitle, result.licenceValidity)}
            isChecked={includeLicence}
            onChange={setIncludeLicence}
          >
            <Text variant="cardTitle">{licenceTitle}</Text>
            {result.licenceValidity ? (
              <Text variant="caption" color="secondary">
                {result.licenceValidity}
              </Text>
            ) : null}
          </ChoiceCard>
        </Section>
      )}
      <Banner
        tone="neutral"
        icon="information-circle-outline"
        message={
          result.vehicles.length > 0
            ? "Insurance expiry and mileage can't be imported. Add them to each vehicle afterwards."
            : 'We found no vehicle in your name. You can add one yourself afterwards.'
        }
      />
    </Screen>
  );
}
