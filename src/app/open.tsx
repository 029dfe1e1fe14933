export { OpenFileScreen as default } from '@/screens/open-file/open-file-screen';
