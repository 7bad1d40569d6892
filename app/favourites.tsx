export { FavouritesScreen as default } from '@/components/FavouritesScreen/FavouritesScreen';
