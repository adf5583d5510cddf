export { FavouritesScreen as default } from '@/components/workshops/FavouritesScreen';
