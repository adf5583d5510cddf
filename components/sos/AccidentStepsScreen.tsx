import { Button, Column, Fact, Header, Screen } from '@/design-system';
import { useDisclosure } from '@/hooks/useDisclosure';

import { AccidentStep } from './AccidentStep';
import { AMBULANCE_NUMBER } from './hotlines';
import { InsurerSheet } from './InsurerSheet';
import { useCallHotline, useHotlines } from './useHotlines';

const POLICE_REPORT_CASES = [
  'A death or a serious injury',
  'A pedestrian or cyclist',
  'A foreign or government vehicle',
  'A hit-and-run',
];

export function AccidentStepsScreen() {
  const { insurer } = useHotlines();
  const callHotline = useCallHotline();
  const insurerSheet = useDisclosure();

  return (
    <Screen header={<Header title="After an accident" />} hidesOfflineBanner>
      <AccidentStep
        number={1}
        title="Is anyone hurt?"
        description="Switch on your hazard lights and keep clear of traffic. If anyone is hurt, call an ambulance first."
      >
        <Button
          isCompact
          icon="call"
          label={`Call ${AMBULANCE_NUMBER}`}
          onPress={() => callHotline(AMBULANCE_NUMBER)}
        />
      </AccidentStep>
      <AccidentStep
        number={2}
        title="Exchange particulars"
        description="Note the other driver's name, phone number, plate and insurer, and give yours."
      />
      <AccidentStep
        number={3}
        title="Take photos"
        description="Photograph the vehicles where they stopped, their plates, the damage and the road around them."
      />
      <AccidentStep
        number={4}
        title="Need a tow? Call your insurer"
        description="Use only your insurer's tow truck, even if another one stops to offer."
      >
        <Button
          isCompact
          variant="outline"
          icon={insurer ? 'call-outline' : 'shield-outline'}
          label={insurer ? `Call ${insurer.label}` : 'Choose my insurer'}
          onPress={insurer ? () => callHotline(insurer.number) : insurerSheet.open}
        />
      </AccidentStep>
      <AccidentStep
        number={5}
        title="Report it to your insurer"
        description="Do this within 24 hours or by the next working day, and before any repair, even if there is no damage."
      />
      <AccidentStep
        number={6}
        title="Check if the police need a report"
        description="Make a police report too if the accident involved:"
      >
        <Column gap="sm">
          {POLICE_REPORT_CASES.map((label) => (
            <Fact key={label} icon="alert-circle-outline" label={label} />
          ))}
        </Column>
      </AccidentStep>
      <InsurerSheet {...insurerSheet.sheetProps} />
    </Screen>
  );
}
