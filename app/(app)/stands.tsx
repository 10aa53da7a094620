export { StandListScreen as default } from '@/components/screens/StandListScreen';
