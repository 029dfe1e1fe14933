export { SpacingScreen as default } from '@/screens/spacing/spacing-screen';
