export { DirectoryScreen as default } from '@/components/workshops/DirectoryScreen';
