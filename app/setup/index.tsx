export { SetupScreen as default } from '@/components/workshop-setup/SetupScreen';
