export { CreditsScreen as default } from '@/components/CreditsScreen/CreditsScreen';
