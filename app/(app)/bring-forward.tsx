export { BringForwardScreen as default } from '@/components/screens/BringForwardScreen';
