export { PlanSummaryScreen as default } from '@/components/screens/PlanSummaryScreen';
