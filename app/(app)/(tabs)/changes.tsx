export { SyncScreen as default } from '@/components/screens/SyncScreen';
