import { MotoristHomeScreen } from '@/components/home/MotoristHomeScreen';
import { RoleSwitch } from '@/components/shell/RoleSwitch';
import { WorkshopHomeScreen } from '@/components/workshop-home/WorkshopHomeScreen';

export default function HomeRoute() {
  return <RoleSwitch motorist={<MotoristHomeScreen />} workshop={<WorkshopHomeScreen />} />;
}
