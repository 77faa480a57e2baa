export { ContributionScreen as default } from '@/src/screens/goals/contribution-screen';
