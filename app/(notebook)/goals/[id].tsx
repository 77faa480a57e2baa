export { GoalScreen as default } from '@/src/screens/goals/goal-screen';
