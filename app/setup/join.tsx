export { JoinWorkshopScreen as default } from '@/components/workshop-setup/JoinWorkshopScreen';
