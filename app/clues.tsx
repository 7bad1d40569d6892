export { CluesScreen as default } from '@/components/CluesScreen/CluesScreen';
