export { MapScreen as default } from '@/components/screens/MapScreen';
