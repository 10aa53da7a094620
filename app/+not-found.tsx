export { GoneScreen as default } from '@/components/screens/GoneScreen';
