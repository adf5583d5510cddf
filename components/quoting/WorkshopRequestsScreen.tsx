import { router, useLocalSearchParams } from 'expo-router';

import { ScreenFrame, TabHeader, TopTabs } from '@/design-system';
import { REFETCH_OPTIONS } from '@/services/api/base';
import { useGetDashboardQuery } from '@/services/api/repairs';

import { OpenRequestList } from './OpenRequestList';
import { SentQuoteList } from './SentQuoteList';

export function WorkshopRequestsScreen() {
  const tab = useLocalSearchParams().tab === 'quotes' ? 'quotes' : 'open';
  const { data: dashboard } = useGetDashboardQuery(undefined, REFETCH_OPTIONS);
  const header = (
    <>
      <TabHeader title="Requests" />
      <TopTabs
        label="Requests"
        options={[
          { value: 'open', label: 'Open', count: dashboard?.openRequestCount },
          { value: 'quotes', label: 'My quotes' },
        ]}
        value={tab}
        onChange={(nextTab) => router.setParams({ tab: nextTab })}
      />
    </>
  );
  return (
    <ScreenFrame header={header}>
      {tab === 'open' ? <OpenRequestList /> : <SentQuoteList />}
    </ScreenFrame>
  );
}
