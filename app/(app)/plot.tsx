export { PlotFormScreen as default } from '@/components/screens/PlotFormScreen';
