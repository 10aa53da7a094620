export { StandLandUseScreen as default } from '@/components/screens/StandLandUseScreen';
