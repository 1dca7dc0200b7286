export { NewPlanItemScreen as default } from '@/features/plans/screens/PlanItemScreens';
