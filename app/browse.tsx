export { BrowseScreen as default } from '@/components/BrowseScreen/BrowseScreen';
