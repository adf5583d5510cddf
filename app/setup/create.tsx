export { CreateWorkshopScreen as default } from '@/components/workshop-setup/CreateWorkshopScreen';
