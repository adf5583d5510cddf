import { WorkshopRequestsScreen } from '@/components/quoting/WorkshopRequestsScreen';
import { MyRequestsScreen } from '@/components/requests/MyRequestsScreen';
import { RoleSwitch } from '@/components/shell/RoleSwitch';

export default function RequestsRoute() {
  return <RoleSwitch motorist={<MyRequestsScreen />} workshop={<WorkshopRequestsScreen />} />;
}
