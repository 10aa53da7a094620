export { LineFormScreen as default } from '@/components/screens/LineFormScreen';
