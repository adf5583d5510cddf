export { EditNameScreen as default } from '@/components/account/EditNameScreen';
