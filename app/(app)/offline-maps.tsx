export { OfflineMapsScreen as default } from '@/components/screens/OfflineMapsScreen';
