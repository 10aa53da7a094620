export { PlanListScreen as default } from '@/components/screens/PlanListScreen';
