export { GridScreen as default } from '@/screens/grid/grid-screen';
