export { QuickDrawScreen as default } from '@/screens/quick-draw/quick-draw-screen';
