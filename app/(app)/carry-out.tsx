export { CarryOutScreen as default } from '@/components/screens/CarryOutScreen';
