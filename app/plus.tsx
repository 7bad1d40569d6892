export { PlusScreen as default } from '@/components/PlusScreen/PlusScreen';
