export { TreatmentFormScreen as default } from '@/components/screens/TreatmentFormScreen';
