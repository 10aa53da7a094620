export { MarkerFormScreen as default } from '@/components/screens/MarkerFormScreen';
