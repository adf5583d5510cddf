export { EditDriverDetailsScreen as default } from '@/components/account/EditDriverDetailsScreen';
