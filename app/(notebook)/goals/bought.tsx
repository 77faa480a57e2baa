export { PurchaseScreen as default } from '@/src/screens/goals/purchase-screen';
