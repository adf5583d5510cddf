export { RegistrationScreen as default } from '@/components/auth/RegistrationScreen';
