export { FeaturesScreen as default } from '@/screens/features/features-screen';
