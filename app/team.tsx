export { TeamScreen as default } from '@/components/TeamScreen/TeamScreen';
