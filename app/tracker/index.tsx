export { TrackerScreen as default } from '@/components/TrackerScreen/TrackerScreen';
