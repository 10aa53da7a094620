export { ExportScreen as default } from '@/components/screens/ExportScreen';
