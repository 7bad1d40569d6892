export { LidScreen as default } from '@/components/LidScreen/LidScreen';
