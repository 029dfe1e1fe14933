export { ShareImageScreen as default } from '@/screens/share-image/share-image-screen';
