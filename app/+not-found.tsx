export { NotFoundScreen as default } from '@/components/ErrorScreen/NotFoundScreen';
