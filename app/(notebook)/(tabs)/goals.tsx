export { GoalsScreen as default } from '@/src/screens/goals/goals-screen';
