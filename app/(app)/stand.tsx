export { StandFormScreen as default } from '@/components/screens/StandFormScreen';
