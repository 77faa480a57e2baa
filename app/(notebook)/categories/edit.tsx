export { CategoryScreen as default } from '@/src/screens/categories/category-screen';
