export { EditWorkshopScreen as default } from '@/components/workshop-setup/EditWorkshopScreen';
