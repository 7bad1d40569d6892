export { TrophiesScreen as default } from '@/components/TrophiesScreen/TrophiesScreen';
