import { router } from 'expo-router';

import { Banner, Header, ListRow, RowGroup, Screen, Section, Sheet } from '@/design-system';
import { useIsOffline } from '@/hooks/useConnection';
import { useDisclosure } from '@/hooks/useDisclosure';
import type { HotlineGroup } from '@/services/api/generated';

import { CallTiles } from './CallTiles';
import { HotlineRow } from './HotlineRow';
import { AMBULANCE_NUMBER, GROUP_DETAILS, HOTLINE_GROUPS, POLICE_NUMBER } from './hotlines';
import { InsurerSheet } from './InsurerSheet';
import { useHotlines } from './useHotlines';

export function SosScreen() {
  const { getHotlines, insurer, refetch } = useHotlines();
  const isOffline = useIsOffline();
  const insurerSheet = useDisclosure();
  const towingSheet = useDisclosure();
  const [towingHotline, ...otherTowingHotlines] = getHotlines('towing');

  function renderGroup(group: HotlineGroup) {
    const { title, icon } = GROUP_DETAILS[group];
    const hotlines = getHotlines(group);
    // The red tiles already hold these two.
    const listedHotlines = hotlines.filter(
      ({ number }) => number !== POLICE_NUMBER && number !== AMBULANCE_NUMBER,
    );
    if (listedHotlines.length === 0 && group === 'emergency') return null;
    return (
      <Section key={group} title={title}>
        <RowGroup>
          {group === 'insurance' && insurer && (
            <ListRow
              icon="shield-checkmark-outline"
              title="Change my insurer"
              subtitle={insurer.label}
              onPress={insurerSheet.open}
            />
          )}
          {listedHotlines.map((hotline) => (
            <HotlineRow key={hotline.id} hotline={hotline} />
          ))}
          {listedHotlines.length === 0 && (
            <ListRow
              icon={icon}
              title={`No ${title.toLowerCase()} numbers yet`}
              subtitle="We'll list them once they are confirmed."
            />
          )}
        </RowGroup>
      </Section>
    );
  }

  return (
    <Screen header={<Header title="S.O.S." />} hidesOfflineBanner onRefresh={refetch}>
      {isOffline && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          message="You're offline. Calls need only a phone signal."
        />
      )}
      <CallTiles
        towingHotline={towingHotline}
        insurer={insurer}
        onChooseInsurer={insurerSheet.open}
      />
      <RowGroup>
        {otherTowingHotlines.length > 0 && (
          <ListRow
            icon="trail-sign-outline"
            title="Not on an expressway?"
            subtitle="Other towing numbers"
            onPress={towingSheet.open}
          />
        )}
        <ListRow
          icon="list-outline"
          title="Had an accident?"
          subtitle="What to do, step by step"
          onPress={() => router.push('/accident-steps')}
        />
      </RowGroup>
      {HOTLINE_GROUPS.map(renderGroup)}

      <InsurerSheet {...insurerSheet.sheetProps} />
      <Sheet {...towingSheet.sheetProps} title="Other towing numbers">
        <RowGroup>
          {[...otherTowingHotlines, ...(insurer ? [insurer] : [])].map((hotline) => (
            <HotlineRow key={hotline.id} hotline={hotline} />
          ))}
        </RowGroup>
        <Banner
          tone="neutral"
          icon="information-circle-outline"
          message="After an accident, use only your insurer's tow truck."
        />
      </Sheet>
    </Screen>
  );
}
