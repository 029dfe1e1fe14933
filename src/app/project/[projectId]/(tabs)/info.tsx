export { FontInfoScreen as default } from '@/screens/font-info/font-info-screen';
