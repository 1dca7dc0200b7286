export { EditPlanItemScreen as default } from '@/features/plans/screens/PlanItemScreens';
