export { PlanNotesScreen as default } from '@/components/screens/PlanNotesScreen';
