export { GoalFormScreen as default } from '@/src/screens/goals/goal-form-screen';
