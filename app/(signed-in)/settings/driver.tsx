export { DriverDetailsScreen as default } from '@/components/account/DriverDetailsScreen';
